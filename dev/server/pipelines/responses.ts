import { toProjectRef } from '../core/organizations';
import { SERVICE_IDENTITY, toIdentityRef } from '../core/people';
import type { Commit } from '../repos/git';
import type { Definition, Run } from './types';

export function toIsoTime(time: number | undefined): string | undefined {
  return time === undefined ? undefined : new Date(time).toISOString();
}

export function toDefinitionRef({ id, name, path, queueStatus, project }: Definition) {
  return { id, name, path, queueStatus, type: 'build', project: toProjectRef(project) };
}

export function toBuildRepository({ repository }: Definition) {
  return { id: repository.id, name: repository.name, type: 'TfsGit' };
}

export function toRunResponse(run: Run) {
  const { id, definition, buildNumber, status, result, reason, validationError } = run;
  const requestedFor = toIdentityRef(run.requestedFor, definition.project.organization.name);
  return {
    id,
    buildNumber,
    status,
    result,
    reason,
    uri: `vstfs:///Build/Build/${id}`,
    definition: toDefinitionRef(definition),
    project: toProjectRef(definition.project),
    repository: toBuildRepository(definition),
    sourceBranch: run.sourceBranch,
    sourceVersion: run.sourceVersion,
    triggerInfo: run.triggerInfo ?? {},
    parameters: run.parameters,
    templateParameters: run.templateParameters,
    requestedFor,
    requestedBy: reason === 'manual' ? requestedFor : SERVICE_IDENTITY,
    queueTime: toIsoTime(run.queuedAt),
    startTime: toIsoTime(run.startedAt),
    finishTime: toIsoTime(run.finishedAt),
    validationResults: validationError ? [{ result: 'error', message: validationError }] : [],
  };
}

export function toChange(
  { id, message, author, date }: Commit,
  { project, repository }: Definition,
) {
  const organizationName = project.organization.name;
  return {
    id,
    message,
    type: 'TfsGit',
    author: toIdentityRef(author, organizationName),
    timestamp: date,
    displayUri: `https://dev.azure.com/${organizationName}/${project.id}/_git/${repository.id}/commit/${id}`,
  };
}
