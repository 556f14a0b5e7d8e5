import type { BurndownDay } from './burndown';

export const CHART_HEIGHT_DP = 180;

const MARGINS_DP = { top: 10, right: 20, bottom: 22, left: 10 };
const DIGIT_WIDTH_DP = 7;
const MIN_DAY_LABEL_SPACING_DP = 58;

export interface Point {
  x: number;
  y: number;
}

/** Returns round values from 0 to at least `maxValue`, in at most five equal steps. */
function getAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / 5);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 3, 5].find(factor => factor * magnitude >= minStep) ?? 10);
  const stepCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: stepCount + 1 }, (_, index) => index * step);
}

/** Positions the parts of a burndown chart. Each day's point marks the end of that day. */
export function getChartGeometry(days: BurndownDay[], width: number) {
  const ticks = getAxisTicks(Math.max(...days.flatMap(day => [day.ideal, day.remaining ?? 0])));
  const maxTick = Math.max(...ticks);
  const { top } = MARGINS_DP;
  const bottom = CHART_HEIGHT_DP - MARGINS_DP.bottom;
  const left = MARGINS_DP.left + String(maxTick).length * DIGIT_WIDTH_DP;
  const right = width - MARGINS_DP.right;
  const dayWidth = (right - left) / Math.max(1, days.length - 1);
  const daysPerLabel = Math.ceil(MIN_DAY_LABEL_SPACING_DP / dayWidth);

  // Whole numbers leave no seam between adjacent bands.
  const getX = (index: number) => Math.round(left + index * dayWidth);
  const getY = (value: number) => bottom - ((bottom - top) * value) / maxTick;

  const remainingLine = days.flatMap(({ remaining }, index): Point[] =>
    remaining === undefined ? [] : [{ x: getX(index), y: getY(remaining) }],
  );

  return {
    bounds: { left, right, bottom },
    valueTicks: ticks.map(value => ({ value, y: getY(value) })),
    dayTicks: days
      .map(({ day }, index) => ({ day, x: getX(index) }))
      .filter((_, index) => index % daysPerLabel === 0),
    nonWorkingBands: days.flatMap(({ isWorkingDay }, index) => {
      const x = getX(index - 1);
      const band = { x, y: top, width: getX(index) - x, height: bottom - top };
      return isWorkingDay || index === 0 ? [] : [band];
    }),
    idealLine: days.map(({ ideal }, index): Point => ({ x: getX(index), y: getY(ideal) })),
    remainingLine,
    remainingArea: [
      ...remainingLine,
      ...remainingLine.map(({ x }) => ({ x, y: bottom })).reverse(),
    ],
  };
}
