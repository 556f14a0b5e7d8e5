import { buildStandUp } from '../../src/features/sprints/model/standUp';
import { createWorkItem, SPRINT_DATES, TEAM } from '../support/planningFixtures';

const MONDAY = '2026-03-09';
const MAYA = { id: 'maya', displayName: 'Maya' };
const DANIEL = { id: 'daniel', displayName: 'Daniel' };

function buildReports(workItems, overrides) {
  const sprint = { team: TEAM, iteration: { dates: SPRINT_DATES } };
  return buildStandUp({ sprint, workItems, today: MONDAY, ...overrides });
}

function getReportedItem(itemOverrides, history) {
  const [report] = buildReports([createWorkItem(itemOverrides)], { history });
  return report.items[0];
}

test('lists people by name, and the unassigned items last', () => {
  const workItems = [undefined, MAYA, DANIEL].map(assignedTo => createWorkItem({ assignedTo }));

  expect(buildReports(workItems).map(report => report.person)).toEqual([DANIEL, MAYA, undefined]);
});

test('on Monday, reports an item that was closed on Friday morning', () => {
  expect(getReportedItem({ state: 'Closed', changedDate: '2026-03-06T00:30:00' }).isChanged).toBe(
    true,
  );
});

test('on Monday, leaves out an item that was closed on Thursday night', () => {
  expect(getReportedItem({ state: 'Closed', changedDate: '2026-03-05T23:30:00' })).toBeUndefined();
});

test.each([
  ['Tuesday', '2026-03-03T17:00:00', true],
  ['Wednesday', '2026-03-04T09:00:00', false],
])(
  'on Monday, an active item last changed on %s (%s) has isStale=%s',
  (_weekday, changedDate, isStale) => {
    expect(getReportedItem({ state: 'Active', changedDate }).isStale).toBe(isStale);
  },
);

test('a story is not stale while one of its tasks changes', () => {
  const story = createWorkItem({ id: 1, type: 'User Story', state: 'Active' });
  const task = createWorkItem({ id: 2, parentId: 1, changedDate: '2026-03-05T09:00:00' });

  expect(buildReports([story, task])[0].items).toMatchObject([{ workItem: story, isStale: false }]);
});

test('a Blocked tag in any letter case marks an item as blocked', () => {
  expect(getReportedItem({ tags: ['BLOCKED'] }).isBlocked).toBe(true);
});

test('the Blocked field marks an item as blocked', () => {
  expect(getReportedItem({ id: 7 }, { previousProgress: {}, blockedIds: [7] }).isBlocked).toBe(
    true,
  );
});

test('a closed item is no longer blocked', () => {
  expect(getReportedItem({ state: 'Closed', tags: ['Blocked'] })).toBeUndefined();
});

test("capacity covers the working days left, without the team's and the person's days off", () => {
  const capacity = {
    teamDaysOff: [{ start: '2026-03-13', end: '2026-03-13' }],
    members: [
      { person: MAYA, hoursPerDay: 6, daysOff: [{ start: '2026-03-12', end: '2026-03-13' }] },
    ],
  };

  expect(buildReports([], { capacity })[0].capacityHours).toBe(18);
});

test('a person whose capacity was never entered has none to exceed', () => {
  const capacity = { teamDaysOff: [], members: [{ person: MAYA, hoursPerDay: 0, daysOff: [] }] };

  const [report] = buildReports([createWorkItem({ assignedTo: MAYA, remainingWork: 4 })], {
    capacity,
  });

  expect(report).toMatchObject({ remainingHours: 4, capacityHours: undefined });
});
