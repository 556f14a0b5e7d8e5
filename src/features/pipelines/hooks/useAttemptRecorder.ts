import { useRef } from 'react';
import type { RetriableWrite } from '../../../shared/api';

/**
 * Returns a function that records an attempt and returns the earlier ones. They last as long as the
 * component, so a reopened sheet starts a new write.
 */
export function useAttemptRecorder(): () => RetriableWrite {
  const attemptTimesRef = useRef<number[]>([]);

  return () => {
    const attemptTimes = attemptTimesRef.current;
    attemptTimesRef.current = [...attemptTimes, Date.now()];
    return { attemptTimes };
  };
}
