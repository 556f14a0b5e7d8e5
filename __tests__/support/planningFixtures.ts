export const WEEKDAY_CALENDAR = { workingWeekdays: [1, 2, 3, 4, 5], daysOff: [] };

/** Monday to the Friday of the next week. */
export const SPRINT_DATES = { start: '2026-03-02', end: '2026-03-13' };

export const TEAM = {
  workingWeekdays: WEEKDAY_CALENDAR.workingWeekdays,
  sprintTypes: ['User Story', 'Task', 'Bug'],
  stateCategories: {
    'User Story': {
      New: 'Proposed',
      Active: 'InProgress',
      Resolved: 'InProgress',
      Closed: 'Completed',
    },
    Task: { New: 'Proposed', Active: 'InProgress', Closed: 'Completed' },
    Bug: { New: 'Proposed', Active: 'InProgress', Resolved: 'Resolved', Closed: 'Completed' },
  },
};

export function createWorkItem(overrides) {
  return {
    id: 1,
    type: 'Task',
    state: 'New',
    tags: [],
    changedDate: '2026-03-02T09:00:00',
    fields: {},
    ...overrides,
  };
}
