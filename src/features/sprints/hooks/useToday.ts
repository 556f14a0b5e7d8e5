import { useSyncExternalStore } from 'react';
import { useServices } from '../../../shared/services';
import { getLocalDay, type CalendarDay } from '../model/calendar';

/** Returns the device's calendar day, and reads it again when the app returns to the foreground. */
export function useToday(): CalendarDay {
  const { appLifecycle } = useServices();
  return useSyncExternalStore(
    onChange => appLifecycle.subscribe(onChange),
    () => getLocalDay(new Date()),
  );
}
