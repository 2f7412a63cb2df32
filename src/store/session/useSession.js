import {useSelector} from 'react-redux';

import {useRuntime} from '../RuntimeContext';
import {selectSession} from './sessionSlice';

export function useSession() {
  return useSelector(selectSession);
}

/** Returns `startSession(token)`, `refreshSession()`, `signOut()` and `deleteAccount({password})`. */
export function useSessionActions() {
  return useRuntime().session;
}

export function useServerAddress() {
  const {session, getServerAddress} = useRuntime();
  const serverAddress = useSelector(getServerAddress);
  return {serverAddress, setServerAddress: session.setServerAddress};
}
