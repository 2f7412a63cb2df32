import {useTranslation} from 'react-i18next';

import {ChooserSheet, useEnums} from '../../components';
import {useSession} from '../../store';
import {useProjectOptions} from './useProjectOptions';

/** A searchable sheet of projects. Without `includeArchived`, it works offline. */
export function ProjectChooser({includeArchived, ...sheetProps}) {
  const {t} = useTranslation('projects');
  const {getEnumLabel} = useEnums();
  const {isManagerOrAbove} = useSession();
  const {chooser} = useProjectOptions({includeArchived});
  return (
    <ChooserSheet
      title={t('project')}
      emptyTitle={t('empty.title')}
      emptyMessage={
        isManagerOrAbove
          ? t('empty.chooserMessage')
          : t('empty.employeeMessage')
      }
      {...sheetProps}
      {...chooser}
      getLabel={project => project.name}
      getDescription={({status}) =>
        status === 'active' ? undefined : getEnumLabel('projectStatus', status)
      }
    />
  );
}
