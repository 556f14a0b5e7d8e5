import { execFileSync } from 'node:child_process';
import {
  countWorkingDaysLeft,
  subtractWorkingDays,
} from '../../src/features/sprints/model/calendar';
import { SPRINT_DATES, WEEKDAY_CALENDAR } from '../support/planningFixtures';

const FRIDAY_OFF_CALENDAR = {
  ...WEEKDAY_CALENDAR,
  daysOff: [{ start: '2026-03-06', end: '2026-03-06' }],
};

const TIME_ZONE_SCRIPT = `
  const calendar = require('./src/features/sprints/model/calendar.ts');
  const start = calendar.parseCalendarDay('2026-03-02T00:00:00Z');
  const end = calendar.parseCalendarDay('2026-03-13T00:00:00Z');
  console.log(JSON.stringify({
    utcOffsetHours: -calendar.getDayStart(start).getTimezoneOffset() / 60,
    displayedStart: calendar.getDayStart(start).toDateString(),
    dayCount: calendar.listDays({ start, end }).length,
  }));
`;

// A Jest worker cannot change its time zone, so the script runs in a child process.
test.each([
  ['America/Los_Angeles', -8],
  ['Pacific/Auckland', 13],
])('sprint dates are the same calendar days in %s', (timeZone, utcOffsetHours) => {
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', TIME_ZONE_SCRIPT],
    {
      env: { ...process.env, TZ: timeZone },
    },
  );

  expect(JSON.parse(output)).toEqual({
    utcOffsetHours,
    displayedStart: 'Mon Mar 02 2026',
    dayCount: 12,
  });
});

test.each([
  ['before the sprint', '2026-02-20', 10],
  ['on its first Saturday', '2026-03-07', 5],
  ['on its last day', '2026-03-13', 1],
  ['after the sprint', '2026-03-14', 0],
])('counts the working days left %s', (_description, today, expectedCount) => {
  expect(countWorkingDaysLeft(SPRINT_DATES, today, WEEKDAY_CALENDAR)).toBe(expectedCount);
});

test('a day off is not a working day', () => {
  expect(countWorkingDaysLeft(SPRINT_DATES, SPRINT_DATES.start, FRIDAY_OFF_CALENDAR)).toBe(9);
});

test.each([
  ['Friday', WEEKDAY_CALENDAR, '2026-03-06'],
  ['Thursday when Friday was off', FRIDAY_OFF_CALENDAR, '2026-03-05'],
  [
    'Sunday for a team that works on Sundays',
    { workingWeekdays: [0, 1], daysOff: [] },
    '2026-03-08',
  ],
  [
    'the day before for a team with no working days',
    { workingWeekdays: [], daysOff: [] },
    '2026-03-08',
  ],
])('on Monday, the last working day is %s', (_description, calendar, expectedDay) => {
  expect(subtractWorkingDays('2026-03-09', 1, calendar)).toBe(expectedDay);
});
