import {useState} from 'react';

/** Counts the times that `visible` became true. As a key, it gives each opening fresh state. */
export function useOpenCount(visible) {
  const [state, setState] = useState({visible: false, openCount: 0});
  if (Boolean(visible) === state.visible) {
    return state.openCount;
  }
  const openCount = state.openCount + (visible ? 1 : 0);
  setState({visible: Boolean(visible), openCount});
  return openCount;
}
