import type { WorkItem } from '../../workItems';
import {
  includesDay,
  isWorkingDay,
  listDays,
  type CalendarDay,
  type DayRange,
  type WorkCalendar,
} from './calendar';
import { countOpenItems, sumRemainingWork } from './sprint';
import type { TeamSettings } from './team';

/** Each day of history costs two requests. A sprint of three weeks still gets every day. */
const MAX_HISTORY_INTERVALS = 20;

export type BurndownUnit = 'hours' | 'items';

/** What remained at the end of `day`, in each unit. */
export interface DayTotals extends Record<BurndownUnit, number> {
  day: CalendarDay;
}

export interface BurndownDay {
  day: CalendarDay;
  isWorkingDay: boolean;
  ideal: number;
  /** Absent for future days, and for the days that the history of a long sprint skips. */
  remaining?: number;
}

export interface Burndown {
  unit: BurndownUnit;
  days: BurndownDay[];
}

interface BurndownInput {
  dates: DayRange;
  calendar: WorkCalendar;
  /** The totals of the days before today. */
  history: DayTotals[];
  todayTotals: DayTotals;
}

export function getDayTotals(
  day: CalendarDay,
  workItems: WorkItem[],
  team: TeamSettings,
): DayTotals {
  return { day, hours: sumRemainingWork(workItems), items: countOpenItems(workItems, team) };
}

/** Returns evenly spaced days of `dates` before `today`, always with the first and the latest. */
export function listHistoryDays(dates: DayRange, today: CalendarDay): CalendarDay[] {
  const pastDays = listDays(dates).filter(day => day < today);
  const lastIndex = pastDays.length - 1;
  const step = Math.ceil(lastIndex / MAX_HISTORY_INTERVALS);
  return pastDays.filter((_, index) => index === lastIndex || index % step === 0);
}

/**
 * The ideal line starts from the first day on which the sprint held any work, and falls to zero in
 * equal steps, one on each later working day.
 */
export function buildBurndown({ dates, calendar, history, todayTotals }: BurndownInput): Burndown {
  const totals = includesDay(dates, todayTotals.day) ? [...history, todayTotals] : history;
  const unit = totals.some(({ hours }) => hours > 0) ? 'hours' : 'items';
  const remainingByDay = new Map(totals.map(dayTotals => [dayTotals.day, dayTotals[unit]]));
  const plannedWork = totals.find(dayTotals => dayTotals[unit] > 0)?.[unit] ?? 0;

  const days = listDays(dates);
  const workingDays = days.filter(day => isWorkingDay(day, calendar));
  const countWorkingDaysAfter = (day: CalendarDay) =>
    workingDays.filter(workingDay => workingDay > day).length;
  const stepCount = Math.max(1, countWorkingDaysAfter(dates.start));

  return {
    unit,
    days: days.map(day => ({
      day,
      isWorkingDay: workingDays.includes(day),
      ideal: (plannedWork * countWorkingDaysAfter(day)) / stepCount,
      remaining: remainingByDay.get(day),
    })),
  };
}

/** Returns how far the latest value lies above the ideal line, in whole units. */
export function getIdealDeviation({ days }: Burndown): number {
  const { remaining = 0, ideal = 0 } = days.findLast(day => day.remaining !== undefined) ?? {};
  return Math.round(remaining - ideal);
}
