import { getOffsetPage, toList } from '../core/paging';
import { createRouter, getProject, PROJECT_API } from '../core/routing';
import { ServiceError } from '../core/serviceError';
import workItemsFixture from '../fixtures/pipelines/workItemsByBranch.json';
import { getBranchHead, type Commit } from '../repos/git';
import { listCommits } from '../repos/history';
import { countLogLines, listLogs, readLogLines } from './logs';
import { toChange } from './responses';
import { RUN_API } from './runRoutes';
import { getRun, listRuns } from './store';
import { listAttemptRecords, listTimelineRecords } from './timeline';
import type { Run } from './types';

const WORK_ITEM_IDS_BY_BRANCH: Partial<Record<string, number[]>> = workItemsFixture;

/** Returns the commits that the default branch lacks, or else the run's own commit. */
function listRunCommits({ definition: { repository }, sourceVersion }: Run): Commit[] {
  const commit = repository.commits.get(sourceVersion);
  if (!commit) {
    return [];
  }
  const branchCommits = listCommits(commit, getBranchHead(repository, 'main'));
  return branchCommits.length > 0 ? branchCommits : [commit];
}

export const runContentRoutes = createRouter();

runContentRoutes.get(`${RUN_API}/timeline`, context => {
  const run = getRun(context);
  return run.startedAt
    ? context.json({ records: listTimelineRecords(run) })
    : context.body(null, 204);
});

runContentRoutes.get(`${RUN_API}/timeline/:timelineId`, context =>
  context.json({ records: listAttemptRecords(getRun(context), context.req.param('timelineId')) }),
);

runContentRoutes.get(`${RUN_API}/logs`, context =>
  context.json(
    toList(listLogs(getRun(context)).map(log => ({ id: log.id, lineCount: countLogLines(log) }))),
  ),
);

runContentRoutes.get(`${RUN_API}/logs/:logId`, context => {
  const logId = Number(context.req.param('logId'));
  const log = listLogs(getRun(context)).find(({ id }) => id === logId);
  if (!log) {
    throw new ServiceError(
      404,
      'BuildLogNotFoundException',
      `The log ${logId} could not be found.`,
    );
  }
  const { startLine = 1, endLine = Infinity } = context.req.query();
  const lines = readLogLines(log).slice(Number(startLine) - 1, Number(endLine));
  return context.req.header('Accept') === 'text/plain'
    ? context.text(`${lines.join('\r\n')}\r\n`)
    : context.json(toList(lines));
});

runContentRoutes.get(`${RUN_API}/changes`, context => {
  const run = getRun(context);
  const commits = getOffsetPage(context, listRunCommits(run));
  return context.json(toList(commits.map(commit => toChange(commit, run.definition))));
});

runContentRoutes.get(`${RUN_API}/workitems`, context => {
  const ids = WORK_ITEM_IDS_BY_BRANCH[getRun(context).sourceBranch] ?? [];
  return context.json(toList(ids.map(id => ({ id: String(id) }))));
});

// A run has at most one test run, which shares its id.
runContentRoutes.get(`${PROJECT_API}/test/runs`, context => {
  const buildUri = context.req.query('buildUri');
  const run = listRuns(getProject(context)).find(
    ({ id }) => buildUri === `vstfs:///Build/Build/${id}`,
  );
  if (!run?.tests) {
    return context.json(toList([]));
  }
  const { totalCount, failed } = run.tests;
  const testRun = {
    id: run.id,
    name: run.tasks.find(task => task.result === 'failed')?.jobName,
    totalTests: totalCount,
    passedTests: totalCount - failed.length,
    unanalyzedTests: failed.length,
  };
  return context.json(toList([testRun]));
});

runContentRoutes.get(`${PROJECT_API}/test/runs/:runId/results`, context => {
  const results = (getRun(context).tests?.failed ?? []).map(({ title, message }, index) => ({
    id: 100_000 + index,
    testCaseTitle: title,
    outcome: 'Failed',
    errorMessage: message,
  }));
  return context.json(toList(getOffsetPage(context, results)));
});
