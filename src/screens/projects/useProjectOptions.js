import {useChooserQuery} from '../../components';

/** The readable projects that are not archived, from the list that stays cached for offline use. */
export function useProjectOptions() {
  const chooser = useChooserQuery(
    'listProjects',
    {},
    {getText: project => project.name},
  );
  return {chooser, projects: chooser.query.items};
}
