import {useSessionActions} from '../../store';
import {isConnectionError} from '../../utils/errors';

/**
 * Returns `enterOrganization(request)`, which awaits the mutation that creates or joins an
 * organization and then loads the membership. It also loads it after a refusal, because the
 * server refuses the retry of a request that succeeded but timed out.
 */
export function useEnterOrganization() {
  const {refreshSession} = useSessionActions();

  return async function enterOrganization(request) {
    const {error} = await request;
    if (!isConnectionError(error)) {
      await refreshSession();
    }
    if (error) {
      throw error;
    }
  };
}
