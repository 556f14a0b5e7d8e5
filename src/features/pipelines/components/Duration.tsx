import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormatters } from '../../../shared/hooks';

const TICK_INTERVAL_MS = 1000;

interface DurationProps {
  startTime: string;
  /** While it is undefined, the duration counts up. */
  finishTime?: string;
}

function RunningDuration({ startTime }: { startTime: string }) {
  const { formatDuration } = useFormatters();
  const isFocused = useIsFocused();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused]);

  return formatDuration(now - Date.parse(startTime));
}

/** Renders a bare string, so it must be inside a `Text`. */
export function Duration({ startTime, finishTime }: DurationProps) {
  const { formatDuration } = useFormatters();
  return finishTime ? (
    formatDuration(Date.parse(finishTime) - Date.parse(startTime))
  ) : (
    <RunningDuration startTime={startTime} />
  );
}
