import {useTranslation} from 'react-i18next';

import {FilterChip, useSheet} from '../../components';
import {ProjectChooser} from './ProjectChooser';
import {useProjectName} from './useProjectName';

/** A filter by project. `onChange` receives the project's id, or undefined for all projects. */
export function ProjectChip({projectId, onChange, includeArchived}) {
  const {t} = useTranslation('projects');
  const sheet = useSheet();
  const projectName = useProjectName(projectId);
  const allLabel = t('filters.allProjects');
  return (
    <>
      <FilterChip
        label={projectId ? (projectName ?? t('project')) : allLabel}
        onPress={sheet.open}
        onClear={projectId ? () => onChange(undefined) : undefined}
      />
      <ProjectChooser
        {...sheet.props}
        includeArchived={includeArchived}
        noneLabel={allLabel}
        selectedId={projectId}
        onSelect={selected => onChange(selected?.id)}
      />
    </>
  );
}
