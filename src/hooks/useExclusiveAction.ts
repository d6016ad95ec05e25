import { useRef, useState } from 'react';

/** Wraps a handler so that calls are ignored while the promise of an earlier call is pending. */
export function useExclusiveAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => unknown,
) {
  // State updates too late for a second tap in the same frame; the ref does not.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(...parameters: Parameters): void {
    if (isRunningRef.current) {
      return;
    }
    const result = action(...parameters);
    if (result instanceof Promise) {
      isRunningRef.current = true;
      setIsRunning(true);
      void result.finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
    }
  }

  return { runAction, isRunning };
}
