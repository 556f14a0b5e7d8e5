import { useRef, useState } from 'react';

/**
 * Runs `action` at most once at a time, so a double tap sends one request. A rejection goes to
 * `onError`.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => unknown,
  onError: (error: unknown, retryAction: () => void) => void,
) {
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  function runAction(...args: Arguments): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    void new Promise(resolve => resolve(action(...args)))
      .catch(error => onError(error, () => runAction(...args)))
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  }

  return { runAction, isPending };
}
