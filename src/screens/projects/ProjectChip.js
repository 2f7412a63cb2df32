import {useTranslation} from 'react-i18next';

import {FilterChip, useSheet} from '../../components';
import {useGetProjectQuery} from '../../services/api';
import {ProjectChooser} from './ProjectChooser';

/** A filter by project. `onChange` receives the project's id, or undefined for all projects. */
export function ProjectChip({projectId, onChange}) {
  const {t} = useTranslation('projects');
  const sheet = useSheet();
  const {currentData: project} = useGetProjectQuery(
    {id: projectId},
    {skip: !projectId},
  );
  const allLabel = t('approvals:filters.allProjects');
  return (
    <>
      <FilterChip
        label={projectId ? (project?.name ?? t('project')) : allLabel}
        onPress={sheet.open}
        onClear={projectId ? () => onChange(undefined) : undefined}
      />
      <ProjectChooser
        {...sheet.props}
        noneLabel={allLabel}
        selectedId={projectId}
        onSelect={selected => onChange(selected?.id)}
      />
    </>
  );
}
