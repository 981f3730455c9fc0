import { useEffect, useReducer } from 'react';

/** Returns the whole seconds left until the timestamp `deadline`. */
export function useCountdown(deadline: number): number {
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  const remainingSeconds = Math.max(
    0,
    Math.ceil((deadline - Date.now()) / 1000),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    const timer = isRunning ? setInterval(rerender, 1000) : undefined;
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
