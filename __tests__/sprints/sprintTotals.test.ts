import { groupByState, sumRemainingWork } from '../../src/features/sprints/model/sprint';
import { createWorkItem, TEAM } from '../support/planningFixtures';

test('sums remaining work exactly, with a missing value as 0', () => {
  const workItems = [0.1, undefined, 0.2].map(remainingWork => createWorkItem({ remainingWork }));

  expect(sumRemainingWork(workItems)).toBe(0.3);
});

test('orders the state groups by workflow', () => {
  const workItems = ['Closed', 'Resolved', 'New', 'Active'].map(state =>
    createWorkItem({ type: 'Bug', state }),
  );

  expect(groupByState(workItems, TEAM).map(group => group.state)).toEqual([
    'New',
    'Active',
    'Resolved',
    'Closed',
  ]);
});

test('a state has one group even when its category differs between types', () => {
  const workItems = ['Bug', 'User Story'].map(type => createWorkItem({ type, state: 'Resolved' }));

  expect(groupByState(workItems, TEAM)).toEqual([{ state: 'Resolved', workItems }]);
});
