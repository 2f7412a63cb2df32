import {useTranslation} from 'react-i18next';

import {
  Button,
  ListItem,
  ListSection,
  PageHeading,
  useAction,
} from '../../components';
import {useServices} from '../../services/device/ServicesContext';
import {useFileDownload} from '../../store';

const COLUMN_ICONS = {
  email: 'at-sign',
  profile: 'user',
  manager: 'users',
  hireDate: 'calendar',
  balances: 'sun',
};

/** Explains the file's columns and shares the template. */
export function ImportGuide() {
  const {t} = useTranslation('import');
  const {share} = useServices();
  const downloadFile = useFileDownload();
  const [shareTemplate, isSharing] = useAction(async () => {
    const file = await downloadFile({
      operation: 'getImportTemplate',
      name: t('guide.templateFileName'),
      type: 'text/csv',
    });
    await share.shareFile(file, {title: t('guide.shareTemplate')});
  });

  return (
    <>
      <PageHeading
        title={t('guide.title')}
        subtitle={t('guide.introduction')}
      />
      <ListSection title={t('guide.columnsTitle')} footer={t('guide.limits')}>
        {Object.entries(COLUMN_ICONS).map(([name, icon]) => (
          <ListItem
            key={name}
            icon={icon}
            title={t(`guide.columns.${name}.title`)}
            subtitle={t(`guide.columns.${name}.hint`)}
          />
        ))}
      </ListSection>
      <Button
        variant="secondary"
        icon="share"
        label={t('guide.shareTemplate')}
        busy={isSharing}
        onlineOnly="silent"
        onPress={shareTemplate}
      />
    </>
  );
}
