import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A date with no time zone, as `yyyy-MM-dd`. Such strings compare in date order. */
export type CalendarDay = string;

/** Includes both ends. */
export interface DayRange {
  start: CalendarDay;
  end: CalendarDay;
}

export interface WorkCalendar {
  /** 0 is Sunday. */
  workingWeekdays: number[];
  daysOff: DayRange[];
}

/** The service writes a calendar day as UTC midnight, which is the day before in the Americas. */
export function parseCalendarDay(timestamp: string): CalendarDay {
  return timestamp.slice(0, 'yyyy-MM-dd'.length);
}

/** Returns the day on which `time` falls in the device's time zone. */
export function getLocalDay(time: Date | string): CalendarDay {
  return formatISO(time, { representation: 'date' });
}

/** Returns the start of `day` in the device's time zone. */
export function getDayStart(day: CalendarDay): Date {
  return parseISO(day);
}

export function shiftDay(day: CalendarDay, dayCount: number): CalendarDay {
  return getLocalDay(addDays(getDayStart(day), dayCount));
}

export function listDays({ start, end }: DayRange): CalendarDay[] {
  if (start > end) {
    return [];
  }
  return eachDayOfInterval({ start: getDayStart(start), end: getDayStart(end) }).map(getLocalDay);
}

export function includesDay({ start, end }: DayRange, day: CalendarDay): boolean {
  return start <= day && day <= end;
}

export function isWorkingDay(day: CalendarDay, calendar: WorkCalendar): boolean {
  return (
    calendar.workingWeekdays.includes(getDayStart(day).getDay()) &&
    !calendar.daysOff.some(range => includesDay(range, day))
  );
}

/** Counts the working days of `range` from `today` on, including `today`. */
export function countWorkingDaysLeft(
  range: DayRange,
  today: CalendarDay,
  calendar: WorkCalendar,
): number {
  return listDays(range).filter(day => day >= today && isWorkingDay(day, calendar)).length;
}

/** Returns the day `workingDayCount` working days before `day`. */
export function subtractWorkingDays(
  day: CalendarDay,
  workingDayCount: number,
  calendar: WorkCalendar,
): CalendarDay {
  // A team can clear every weekday in its settings.
  if (calendar.workingWeekdays.length === 0) {
    return shiftDay(day, -workingDayCount);
  }
  let earlierDay = day;
  let remainingCount = workingDayCount;
  while (remainingCount > 0) {
    earlierDay = shiftDay(earlierDay, -1);
    remainingCount -= isWorkingDay(earlierDay, calendar) ? 1 : 0;
  }
  return earlierDay;
}
