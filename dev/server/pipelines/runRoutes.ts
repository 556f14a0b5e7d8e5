import { getHeaderPage, toList } from '../core/paging';
import { createRouter, getProject, PROJECT_API, type RouteContext } from '../core/routing';
import { ServiceError } from '../core/serviceError';
import { retryRun, settleRun } from './execution';
import { toBuildRepository, toDefinitionRef, toRunResponse } from './responses';
import { getDefinition, getRun, listDefinitions, listRuns, queueRun } from './store';
import type { Definition, Run } from './types';

export const RUN_API = `${PROJECT_API}/build/builds/:runId`;
const DEFAULT_BRANCH = 'refs/heads/main';

interface QueueRequest {
  definition: { id: number };
  sourceBranch?: string;
  parameters?: string;
  templateParameters?: Record<string, string>;
}

function createValidationError(message: string): ServiceError {
  return new ServiceError(
    400,
    'BuildRequestValidationFailedException',
    'Could not queue the build because there were validation errors or warnings.',
    { ValidationResults: [{ result: 'error', message }] },
  );
}

function validateQueueRequest(definition: Definition, request: QueueRequest): void {
  if (definition.queueStatus === 'disabled') {
    throw new ServiceError(
      400,
      'DefinitionDisabledException',
      `The pipeline ${definition.name} is disabled.`,
    );
  }
  if (request.parameters !== undefined && typeof request.parameters !== 'string') {
    throw new ServiceError(400, 'ArgumentException', 'parameters must be a JSON string.');
  }
  const missingName = definition.requiredParameters.find(
    name => !request.templateParameters?.[name],
  );
  if (missingName) {
    throw createValidationError(`A value for the '${missingName}' parameter must be provided.`);
  }
}

function resolveSourceVersion({ project, repository }: Definition, sourceBranch: string): string {
  const sourceVersion = sourceBranch.startsWith('refs/pull/')
    ? listRuns(project).find(run => run.sourceBranch === sourceBranch)?.sourceVersion
    : repository.branches.get(sourceBranch.replace(/^refs\/heads\//, ''))?.id;
  if (!sourceVersion) {
    throw createValidationError(
      `Unable to resolve the reference '${sourceBranch}' to a specific version.`,
    );
  }
  return sourceVersion;
}

function matchesFilters(run: Run, query: Partial<Record<string, string>>): boolean {
  const isListed = (list: string | undefined, value: unknown) =>
    !list || list.split(',').includes(String(value));
  return (
    isListed(query.definitions, run.definition.id) &&
    isListed(query.statusFilter, run.status) &&
    isListed(query.resultFilter, run.result) &&
    (!query.branchName || query.branchName === run.sourceBranch) &&
    (!query.requestedFor || query.requestedFor === run.requestedFor.id) &&
    (!query.minTime || Date.parse(query.minTime) <= run.queuedAt)
  );
}

function filterRuns(context: RouteContext): Run[] {
  const query = context.req.query();
  const countByDefinition = new Map<Definition, number>();
  const runs = listRuns(getProject(context))
    .filter(run => matchesFilters(run, query))
    .filter(({ definition }) => {
      const count = (countByDefinition.get(definition) ?? 0) + 1;
      countByDefinition.set(definition, count);
      return count <= Number(query.maxBuildsPerDefinition ?? Infinity);
    });

  // The default order puts unfinished runs last.
  return query.queryOrder === 'queueTimeDescending'
    ? runs
    : runs.sort((left, right) => (right.finishedAt ?? 0) - (left.finishedAt ?? 0));
}

export const runRoutes = createRouter();

runRoutes.get(`${PROJECT_API}/build/definitions`, context => {
  const { continuationToken, queryOrder, includeLatestBuilds } = context.req.query();
  if (continuationToken && !queryOrder) {
    throw new ServiceError(400, 'ArgumentException', 'continuationToken requires queryOrder.');
  }
  const project = getProject(context);
  const runs = includeLatestBuilds === 'true' ? listRuns(project) : [];
  const definitions = listDefinitions(project).sort((left, right) =>
    left.name.localeCompare(right.name),
  );
  const page = getHeaderPage(context, definitions).map(definition => {
    const latestRun = runs.find(run => run.definition === definition);
    return { ...toDefinitionRef(definition), latestBuild: latestRun && toRunResponse(latestRun) };
  });
  return context.json(toList(page));
});

runRoutes.get(`${PROJECT_API}/build/definitions/:definitionId`, context => {
  const definition = getDefinition(getProject(context), Number(context.req.param('definitionId')));
  const repository = { ...toBuildRepository(definition), defaultBranch: DEFAULT_BRANCH };
  return context.json({ ...toDefinitionRef(definition), repository });
});

runRoutes.get(`${PROJECT_API}/build/builds`, context =>
  context.json(toList(getHeaderPage(context, filterRuns(context)).map(toRunResponse))),
);

runRoutes.post(`${PROJECT_API}/build/builds`, async context => {
  const request = await context.req.json<QueueRequest>();
  const { sourceBranch = DEFAULT_BRANCH, parameters, templateParameters } = request;
  const definition = getDefinition(getProject(context), request.definition.id);
  validateQueueRequest(definition, request);
  const run = queueRun(definition, {
    sourceBranch,
    sourceVersion: resolveSourceVersion(definition, sourceBranch),
    parameters,
    templateParameters,
    requestedFor: context.var.user,
  });
  return context.json(toRunResponse(run));
});

runRoutes.get(RUN_API, context => {
  const run = getRun(context);
  const response = toRunResponse(run);
  settleRun(run);
  return context.json(response);
});

runRoutes.patch(RUN_API, async context => {
  const run = getRun(context);
  const { status } = await context.req.json<{ status?: string }>();
  if (context.req.query('retry') === 'true') {
    if (run.result !== 'failed' || !run.startedAt) {
      throw new ServiceError(
        400,
        'InvalidBuildException',
        `Build ${run.id} has no failed jobs to retry.`,
      );
    }
    retryRun(run);
  } else if (status === 'cancelling' && run.status !== 'completed') {
    run.status = 'cancelling';
  }
  return context.json(toRunResponse(run));
});
