import {useEffect, useRef} from 'react';

/**
 * iOS cannot present a sheet or a system picker while another sheet is still on screen.
 * `closeThenRun(callback)` closes the sheet and runs `callback` once it is gone.
 * Pass `handleClosed` to the sheet as `onClosed`.
 */
export function useCloseThenRun(onClose) {
  const state = useRef({callback: null, isMounted: false}).current;

  function handleClosed() {
    const {callback} = state;
    state.callback = null;
    if (callback) {
      requestAnimationFrame(() => callback());
    }
  }

  // A refetch can unmount the sheet first, as when its own record was deleted.
  const handleUnmount = useRef(handleClosed).current;
  useEffect(() => {
    state.isMounted = true;
    return () => {
      state.isMounted = false;
      handleUnmount();
    };
  }, [state, handleUnmount]);

  function closeThenRun(callback) {
    state.callback = callback;
    if (state.isMounted) {
      onClose();
    } else {
      handleClosed();
    }
  }

  return {closeThenRun, handleClosed};
}
