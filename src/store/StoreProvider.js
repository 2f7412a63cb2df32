import {useEffect, useState} from 'react';
import {Provider} from 'react-redux';

import {RuntimeContext} from './RuntimeContext';
import {startRuntime} from './startRuntime';

export function RuntimeProvider({runtime, children}) {
  return (
    <RuntimeContext.Provider value={runtime}>
      <Provider store={runtime.store}>{children}</Provider>
    </RuntimeContext.Provider>
  );
}

/** Shows `fallback` until the stored session and cache are restored. No request is awaited. */
export function StoreProvider({services, fallback = null, children}) {
  const [runtime, setRuntime] = useState(null);

  useEffect(() => {
    const starting = startRuntime(services);
    starting.then(setRuntime);
    return () => {
      starting.then(started => started.stop());
    };
  }, [services]);

  return runtime === null ? (
    fallback
  ) : (
    <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>
  );
}
