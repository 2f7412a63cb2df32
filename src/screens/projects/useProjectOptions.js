import {useChooserQuery} from '../../components';

// Live events keep the cached list current, and many screens read a project's name from it.
const CACHED_LIST_MAX_AGE_SECONDS = 60;

/** The readable projects. Without `includeArchived`, they are the list that stays cached for offline use. */
export function useProjectOptions({includeArchived} = {}) {
  const chooser = useChooserQuery(
    'listProjects',
    {includeArchived},
    {
      getText: project => project.name,
      maxAgeSeconds: includeArchived ? undefined : CACHED_LIST_MAX_AGE_SECONDS,
    },
  );
  return {chooser, projects: chooser.query.items};
}
