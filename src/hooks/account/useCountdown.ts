import { useEffect, useState } from 'react';

/** Returns the whole seconds until `endMs`. It follows the clock, so time in the mail app counts. */
export function useCountdown(endMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const remainingS = Math.max(0, Math.ceil((endMs - nowMs) / 1000));
  const isRunning = remainingS > 0;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);
  return remainingS;
}
