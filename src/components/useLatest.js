import {useLayoutEffect, useRef} from 'react';

/** Returns a ref to the `value` of the last render, for a callback that a library stores only once. */
export function useLatest(value) {
  const valueRef = useRef(value);
  useLayoutEffect(() => {
    valueRef.current = value;
  });
  return valueRef;
}
