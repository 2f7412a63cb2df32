import {useRef, useState} from 'react';

/** Returns `[runTask, isRunning]`. `runTask(task)` ignores a call made while another task is running. */
export function useExclusiveTask() {
  // The ref catches a second tap that arrives before the state has rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runTask, isRunning];
}
