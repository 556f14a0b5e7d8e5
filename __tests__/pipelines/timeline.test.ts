import { assembleTimeline } from '../../src/features/pipelines/model/assembleTimeline';
import { findFailures } from '../../src/features/pipelines/model/timeline';
import { getTimelineRows } from '../../src/features/pipelines/model/timelineRows';

const FAILED = { result: 'failed' };

function createRecord(type: string, id: string, parentId: string | null, overrides = {}) {
  return { type, id, name: id, parentId, state: 'completed', result: 'succeeded', ...overrides };
}

/** Returns a stage with one phase, job and task, which share `overrides`. */
function createStage(name: string, overrides = {}) {
  return [
    createRecord('Stage', name, null, overrides),
    createRecord('Phase', `${name} phase`, name, overrides),
    createRecord('Job', `${name} job`, `${name} phase`, overrides),
    createRecord('Task', `${name} task`, `${name} job`, overrides),
  ];
}

function getVisibleNames(records, overrides = {}) {
  return getTimelineRows(assembleTimeline(records), overrides).flatMap(row => row.node?.name ?? []);
}

function getFailureNames(records) {
  return findFailures(assembleTimeline(records)).map(({ node }) => node.name);
}

test('links children that precede their parents, and omits phases', () => {
  expect(getVisibleNames(createStage('Build').reverse())).toEqual([
    'Build',
    'Build job',
    'Build task',
  ]);
});

test('orders stages and expands only the failed one', () => {
  const records = [
    ...createStage('Test', { ...FAILED, order: 2 }),
    ...createStage('Build', { order: 1 }),
  ];

  expect(getVisibleNames(records)).toEqual(['Build', 'Test', 'Test job', 'Test task']);
});

test('keeps a failed stage collapsed once the user has collapsed it', () => {
  expect(getVisibleNames(createStage('Test', FAILED), { Test: false })).toEqual(['Test']);
});

test('starts at the jobs when the phases of a classic pipeline have no stage', () => {
  expect(getVisibleNames(createStage('Build').slice(1))).toEqual(['Build job', 'Build task']);
});

test('omits the implicit stage', () => {
  expect(assembleTimeline(createStage('__default'))).toMatchObject([{ kind: 'job' }]);
});

test('shows a skipped phase as a job', () => {
  const records = [createRecord('Phase', 'Deploy', null, { result: 'skipped' })];

  expect(assembleTimeline(records)).toMatchObject([{ kind: 'job', status: 'skipped' }]);
});

test('marks a stage as waiting while its approval is open', () => {
  const [stage] = assembleTimeline([
    createRecord('Stage', 'Production', null, { state: 'pending' }),
    createRecord('Checkpoint', 'Checkpoint', 'Production', { state: 'inProgress' }),
    createRecord('Checkpoint.Approval', 'Checkpoint.Approval', 'Checkpoint', {
      state: 'inProgress',
    }),
  ]);

  expect(stage).toMatchObject({
    status: 'waiting',
    children: [{ kind: 'approval', name: undefined }],
  });
});

test('reports the failed task, not the job and stage that it failed', () => {
  expect(getFailureNames(createStage('Test', FAILED))).toEqual(['Test task']);
});

test('reports a job that timed out with no failed task', () => {
  const issues = [{ type: 'error', message: 'The job ran longer than 60 minutes.' }];
  const records = [
    createRecord('Stage', 'Test', null, FAILED),
    createRecord('Job', 'Linux', 'Test', { result: 'canceled', issues }),
  ];

  expect(getFailureNames(records)).toEqual(['Linux']);
});

test('explains a failure by its warning when it has no error', () => {
  const issues = [{ type: 'warning', message: 'The agent was removed.' }];

  const [job] = assembleTimeline([createRecord('Job', 'Linux', null, { ...FAILED, issues })]);

  expect(job.errors).toEqual([{ message: 'The agent was removed.' }]);
});
