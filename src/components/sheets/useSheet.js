import {useCallback, useState} from 'react';

/** The state of one sheet. `payload` outlives `close()`, so the content stays while the sheet slides away. */
export function useSheet() {
  const [{visible, payload}, setState] = useState({visible: false});
  const open = useCallback(
    nextPayload => setState({visible: true, payload: nextPayload}),
    [],
  );
  const close = useCallback(
    () => setState(state => ({...state, visible: false})),
    [],
  );
  return {visible, payload, open, close, props: {visible, onClose: close}};
}
