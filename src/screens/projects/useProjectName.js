import {useGetProjectQuery} from '../../services/api';
import {useProjectOptions} from './useProjectOptions';

/** Returns the name of `projectId` from the cached list, or else from the server. It is undefined until then. */
export function useProjectName(projectId) {
  const {projects} = useProjectOptions();
  const listedProject = projects.find(({id}) => id === projectId);
  const {currentData: fetchedProject} = useGetProjectQuery(
    {id: projectId},
    {skip: !projectId || listedProject !== undefined},
  );
  return (listedProject ?? fetchedProject)?.name;
}
