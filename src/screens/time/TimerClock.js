import {useEffect, useState} from 'react';

import {Text, useFormatters} from '../../components';

const TICK_MS = 1000;

/** The time since `start`. It owns the tick, so nothing around it renders again. */
export function TimerClock({start}) {
  const {formatClock} = useFormatters();
  const [now, setNow] = useState(Date.now);
  const elapsedMs = now - Date.parse(start);

  useEffect(() => {
    // Each tick is aimed at the next whole second, because an interval drifts and skips one.
    const delay = TICK_MS - (Math.abs(elapsedMs) % TICK_MS);
    const timeoutId = setTimeout(() => setNow(Date.now()), delay);
    return () => clearTimeout(timeoutId);
  }, [elapsedMs]);

  return (
    <Text role="timer" variant="figureLarge" color="accent">
      {formatClock(elapsedMs / TICK_MS)}
    </Text>
  );
}
