import { getFixtureTime, type Organization, type Project } from '../core/organizations';
import { getPerson } from '../core/people';
import { findByIdOrName } from '../core/routing';
import { getBranchHead } from '../repos/git';
import { listCommits } from '../repos/history';
import { getRepositories } from '../repos/store';
import { getApprover } from './approvers';
import { createRun, getPullRequestTrigger, type RunOptions } from './createRun';
import { advanceRun, failRun, retryRun, stopRun } from './execution';
import { getFixtures, type Fixtures, type PipelineFixture, type RunFixture } from './fixtures';
import type { Definition, Run } from './types';

const EARLIER_RUN_INTERVAL_HOURS = 24;
const EARLIER_FAILURE_INTERVAL = 11;

function createDefinition(
  id: number,
  project: Project,
  pipeline: PipelineFixture,
  { templates }: Fixtures,
): Definition {
  const { name, path = '\\', queueStatus = 'enabled', approval } = pipeline;
  const repository = findByIdOrName(getRepositories(project), pipeline.repository);
  const stages = templates[pipeline.template];
  if (!repository || !stages) {
    throw new Error(
      `Pipeline "${name}" needs repository "${pipeline.repository}" and template "${pipeline.template}".`,
    );
  }
  return {
    id,
    name,
    path,
    project,
    repository,
    queueStatus,
    stages,
    requiredParameters: Object.keys(pipeline.templateParameters ?? {}),
    approval: approval && {
      approver: getApprover(project, approval),
      instructions: approval.instructions,
    },
  };
}

function listRunFixtures(
  { runs = [], earlierRunCount = 0 }: PipelineFixture,
  definitionId: number,
): RunFixture[] {
  const oldestHoursAgo = runs.at(-1)?.hoursAgo ?? 0;
  const earlierRuns = Array.from({ length: earlierRunCount }, (_, index) => ({
    hoursAgo: oldestHoursAgo + (index + 1) * EARLIER_RUN_INTERVAL_HOURS,
    commitIndex: index + 1,
    failure:
      index > 0 && (index + 3 * definitionId) % EARLIER_FAILURE_INTERVAL === 0
        ? 'fetchTimeout'
        : undefined,
  }));
  return [...runs, ...earlierRuns];
}

function getRunOptions(
  { project, repository }: Definition,
  pipeline: PipelineFixture,
  fixture: RunFixture,
): RunOptions {
  const { branch = 'main', commitIndex = 0, requestedFor, pullRequest } = fixture;
  const { reason = 'individualCI', templateParameters } = pipeline;
  const head = getBranchHead(repository, branch);
  const commits = listCommits(head);
  const commit = commits[commitIndex % commits.length] ?? head;

  return {
    reason,
    sourceBranch: `refs/heads/${branch}`,
    sourceVersion: commit.id,
    triggerInfo: reason === 'individualCI' ? { 'ci.message': commit.message } : {},
    parameters: templateParameters && '{"system.debug":"false"}',
    templateParameters,
    requestedFor: requestedFor ? getPerson(requestedFor) : commit.author,
    queuedAt: Date.parse(getFixtureTime(project.organization, fixture.hoursAgo)),
    ...(pullRequest && getPullRequestTrigger(pullRequest)),
  };
}

function applyOutcome(run: Run, fixture: RunFixture, { failures }: Fixtures): void {
  const failure = failures[fixture.failure ?? ''];
  if (run.definition.approval && !fixture.isWaiting && !failure) {
    run.approval = { status: 'approved', createdAt: run.queuedAt };
  }

  if (fixture.validationError) {
    run.validationError = fixture.validationError;
    stopRun(run, 'failed', run.queuedAt);
  } else if (failure) {
    failRun(run, failure);
  } else {
    advanceRun(run, fixture.runningTask);
  }

  if (fixture.isCanceled) {
    stopRun(run, 'canceled');
  }
  if (fixture.isRetried) {
    retryRun(run, run.finishedAt);
    advanceRun(run);
  }
  if (fixture.hasWarnings) {
    run.result = 'partiallySucceeded';
    run.tasks
      .filter(task => task.logLines.some(line => line.startsWith('##[warning]')))
      .forEach(task => (task.result = 'succeededWithIssues'));
  }
}

export function seedPipelines(organization: Organization) {
  const fixtures = getFixtures(organization.dataset);
  const entries = fixtures.pipelines.flatMap((pipeline, index) => {
    const project = findByIdOrName(organization.projects, pipeline.project);
    return project
      ? [{ pipeline, definition: createDefinition(index + 1, project, pipeline, fixtures) }]
      : [];
  });

  const runs: Run[] = [];
  // Oldest first, so that ids increase with time.
  entries
    .flatMap(entry =>
      listRunFixtures(entry.pipeline, entry.definition.id).map(fixture => ({ ...entry, fixture })),
    )
    .sort((left, right) => right.fixture.hoursAgo - left.fixture.hoursAgo)
    .forEach(({ pipeline, definition, fixture }) => {
      const run = createRun(runs, definition, getRunOptions(definition, pipeline, fixture));
      applyOutcome(run, fixture, fixtures);
    });
  return { definitions: entries.map(entry => entry.definition), runs };
}
