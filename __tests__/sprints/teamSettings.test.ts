import { mapTeamSettings } from '../../src/features/sprints/api/teamMappers';

function createLevel(name, type, rank) {
  return {
    id: name,
    name,
    rank,
    workItemTypes: [{ name: type }],
    defaultWorkItemType: { name: type },
  };
}

function mapSettings(settings, backlogOverrides) {
  const backlogs = {
    taskBacklog: createLevel('Tasks', 'Task', 1),
    requirementBacklog: createLevel('Stories', 'User Story', 2),
    portfolioBacklogs: [createLevel('Epics', 'Epic', 4), createLevel('Features', 'Feature', 3)],
    backlogFields: { typeFields: { Order: 'Microsoft.VSTS.Common.StackRank' } },
    workItemTypeMappedStates: [{ workItemTypeName: 'Bug', states: { New: 'Proposed' } }],
    ...backlogOverrides,
  };
  return mapTeamSettings(
    { project: 'Shop', teamId: 'team' },
    { settings, fieldValues: {}, backlogs },
  );
}

test.each([
  ['asRequirements', ['User Story', 'Bug'], ['User Story', 'Task', 'Bug']],
  ['asTasks', ['User Story'], ['User Story', 'Task', 'Bug']],
  ['off', ['User Story'], ['User Story', 'Task']],
])('bugsBehavior=%s decides where bugs show', (bugsBehavior, boardTypes, sprintTypes) => {
  const team = mapSettings({ bugsBehavior });

  expect([team.backlogLevels[0].types, team.sprintTypes]).toEqual([boardTypes, sprintTypes]);
});

test('lists the visible boards from the lowest level', () => {
  const { backlogLevels } = mapSettings({}, { hiddenBacklogs: ['Stories'] });

  expect(backlogLevels.map(level => level.name)).toEqual(['Features', 'Epics']);
});

test.each([
  ['', 'Shop'],
  ['\\2026', 'Shop\\2026'],
])('prefixes the backlog iteration "%s" with the project', (path, expectedPath) => {
  expect(mapSettings({ backlogIteration: { path } }).backlogIterationPath).toBe(expectedPath);
});

test.each([
  ['\\2026\\Sprint 1', 'Shop\\2026\\Sprint 1'],
  ['\\2025\\Sprint 9', 'Shop\\2026'],
  [undefined, 'Shop\\2026'],
])('with the default iteration %s, new cards go to %s', (path, expectedPath) => {
  const team = mapSettings({ backlogIteration: { path: '\\2026' }, defaultIteration: { path } });

  expect(team.defaultIterationPath).toBe(expectedPath);
});
