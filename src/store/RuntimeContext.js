import {createContext, useContext} from 'react';

export const RuntimeContext = createContext(null);

export function useRuntime() {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime was called outside a StoreProvider');
  }
  return runtime;
}
