import { defineStore, type Project } from '../core/organizations';
import { getProject, type RouteContext } from '../core/routing';
import { ServiceError } from '../core/serviceError';
import { createRun, type RunOptions } from './createRun';
import { seedPipelines } from './seed';
import type { Definition, Run } from './types';

const getPipelineStore = defineStore(seedPipelines);

export function listDefinitions(project: Project): Definition[] {
  return getPipelineStore(project.organization).definitions.filter(
    definition => definition.project === project,
  );
}

export function getDefinition(project: Project, definitionId: number): Definition {
  const definition = listDefinitions(project).find(({ id }) => id === definitionId);
  if (!definition) {
    throw new ServiceError(
      404,
      'DefinitionNotFoundException',
      `The requested pipeline ${definitionId} could not be found.`,
    );
  }
  return definition;
}

/** Returns the project's runs, newest first. */
export function listRuns(project: Project): Run[] {
  return getPipelineStore(project.organization)
    .runs.filter(run => run.definition.project === project)
    .sort((left, right) => right.queuedAt - left.queuedAt || right.id - left.id);
}

export function getRun(context: RouteContext): Run {
  const runId = Number(context.req.param('runId'));
  const run = listRuns(getProject(context)).find(({ id }) => id === runId);
  if (!run) {
    throw new ServiceError(
      404,
      'BuildNotFoundException',
      `The requested build ${runId} could not be found.`,
    );
  }
  return run;
}

export function queueRun(definition: Definition, options: RunOptions): Run {
  return createRun(getPipelineStore(definition.project.organization).runs, definition, options);
}
