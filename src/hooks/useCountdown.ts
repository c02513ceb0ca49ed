import { useEffect, useState } from 'react';

/** Counts down from a deadline, so that time spent in another app counts too. */
export function useCountdown(durationSeconds: number) {
  const [now, setNow] = useState(Date.now);
  const [startedAt, setStartedAt] = useState(now);
  const remainingSeconds = Math.max(0, durationSeconds - Math.round((now - startedAt) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  function restartCountdown() {
    const restartedAt = Date.now();
    setStartedAt(restartedAt);
    setNow(restartedAt);
  }

  return { remainingSeconds, restartCountdown };
}
