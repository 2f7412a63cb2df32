import {useChooserQuery} from '../../components';

/** The readable projects. Without `includeArchived`, they are the list that stays cached for offline use. */
export function useProjectOptions({includeArchived} = {}) {
  const chooser = useChooserQuery(
    'listProjects',
    {includeArchived},
    {getText: project => project.name},
  );
  return {chooser, projects: chooser.query.items};
}
