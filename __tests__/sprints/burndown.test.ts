import {
  buildBurndown,
  getIdealDeviation,
  listHistoryDays,
} from '../../src/features/sprints/model/burndown';
import { getChartGeometry } from '../../src/features/sprints/model/chartGeometry';
import { SPRINT_DATES, WEEKDAY_CALENDAR } from '../support/planningFixtures';

function createBurndown(overrides) {
  return buildBurndown({
    dates: SPRINT_DATES,
    calendar: WEEKDAY_CALENDAR,
    history: [{ day: '2026-03-02', hours: 90, items: 9 }],
    todayTotals: { day: '2026-03-03', hours: 85, items: 8 },
    ...overrides,
  });
}

function listRemainingValues({ days }) {
  return days.flatMap(day => day.remaining ?? []);
}

test('the ideal line falls on working days and stays level on the others', () => {
  expect(createBurndown().days.map(day => day.ideal)).toEqual([
    90, 80, 70, 60, 50, 50, 50, 40, 30, 20, 10, 0,
  ]);
});

test('the ideal line starts from the first day that had any work', () => {
  const burndown = createBurndown({ history: [{ day: '2026-03-02', hours: 0, items: 0 }] });

  expect(burndown.days[0].ideal).toBe(85);
});

test('the remaining line ends with the current total', () => {
  expect(listRemainingValues(createBurndown())).toEqual([90, 85]);
});

test('counts items when no day has remaining work', () => {
  const burndown = createBurndown({
    history: [{ day: '2026-03-02', hours: 0, items: 9 }],
    todayTotals: { day: '2026-03-03', hours: 0, items: 8 },
  });

  expect(listRemainingValues(burndown)).toEqual([9, 8]);
});

test('still counts hours once all of them are done', () => {
  const burndown = createBurndown({ todayTotals: { day: '2026-03-03', hours: 0, items: 1 } });

  expect(burndown.unit).toBe('hours');
});

test('work above the ideal line is a positive deviation', () => {
  expect(getIdealDeviation(createBurndown())).toBe(5);
});

test.each([
  ['2026-03-02', []],
  ['2026-03-03', ['2026-03-02']],
  ['2026-03-05', ['2026-03-02', '2026-03-03', '2026-03-04']],
])('on %s, the history covers every earlier day of the sprint', (today, expectedDays) => {
  expect(listHistoryDays(SPRINT_DATES, today)).toEqual(expectedDays);
});

test('the history of a year has 21 days, from the first to the last', () => {
  const days = listHistoryDays({ start: '2025-01-01', end: '2025-12-31' }, '2026-03-02');

  expect([days.length, days[0], days.at(-1)]).toEqual([21, '2025-01-01', '2025-12-31']);
});

test('the value axis ends at a round number above the highest value', () => {
  const { valueTicks } = getChartGeometry(createBurndown().days, 320);

  expect(valueTicks.map(tick => tick.value)).toEqual([0, 20, 40, 60, 80, 100]);
});

test('a sprint of one day with no work has a point at the origin', () => {
  const day = { day: '2026-03-02', isWorkingDay: true, ideal: 0, remaining: 0 };

  const { remainingLine, bounds } = getChartGeometry([day], 320);

  expect(remainingLine).toEqual([{ x: bounds.left, y: bounds.bottom }]);
});
