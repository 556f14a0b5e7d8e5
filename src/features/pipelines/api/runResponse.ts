import { mapIdentity, mapOptionalTime, type IdentityResponse } from '../../../shared/api';
import { splitCommitMessage } from '../../repos';
import type { Run, RunResult, RunTrigger, SourceRepository } from '../model/run';

export interface RepositoryResponse {
  id: string;
  type: string;
  defaultBranch?: string;
}

export interface ValidationResult {
  result: string;
  message?: string | null;
}

export interface RunResponse {
  id: number;
  buildNumber?: string;
  project: { name: string };
  definition: { id: number; name: string };
  status: Run['status'] | 'postponed' | 'none';
  result?: RunResult | 'none';
  reason: string;
  triggerInfo?: Partial<Record<string, string>>;
  repository?: RepositoryResponse;
  sourceBranch?: string;
  sourceVersion?: string;
  /** The person behind the run. `requestedBy` is a service identity on triggered runs. */
  requestedFor: IdentityResponse;
  queueTime: string;
  startTime?: string;
  finishTime?: string;
  validationResults?: ValidationResult[];
  /** The variables that were set at queue time, as a JSON string. */
  parameters?: string;
  templateParameters?: Record<string, string>;
}

const TRIGGER_BY_REASON: Partial<Record<string, RunTrigger>> = {
  manual: 'manual',
  userCreated: 'manual',
  individualCI: 'push',
  batchedCI: 'push',
  pullRequest: 'pullRequest',
  schedule: 'schedule',
  scheduleForced: 'schedule',
  buildCompletion: 'pipeline',
  resourceTrigger: 'pipeline',
};

export function mapRepository({ id, type }: RepositoryResponse): SourceRepository {
  return { id, isAzureGit: type === 'TfsGit' };
}

export function mapRun(response: RunResponse): Run {
  const { id, status, result = 'none', triggerInfo, repository, validationResults = [] } = response;
  const message = triggerInfo?.['ci.message'] ?? triggerInfo?.['pr.title'] ?? '';

  return {
    id,
    buildNumber: response.buildNumber ?? String(id),
    project: response.project.name,
    pipelineId: response.definition.id,
    pipelineName: response.definition.name,
    status: status === 'postponed' || status === 'none' ? 'notStarted' : status,
    // A run that is being retried can still carry the result of its previous attempt.
    result: status === 'completed' && result !== 'none' ? result : null,
    trigger: TRIGGER_BY_REASON[response.reason] ?? 'other',
    message: splitCommitMessage(message).subject || undefined,
    repository: repository && mapRepository(repository),
    sourceBranch: response.sourceBranch ?? '',
    sourceVersion: response.sourceVersion,
    requestedFor: mapIdentity(response.requestedFor),
    queueTime: response.queueTime,
    startTime: mapOptionalTime(response.startTime),
    finishTime: status === 'completed' ? mapOptionalTime(response.finishTime) : undefined,
    validationErrors: validationResults
      .filter(validation => validation.result === 'error')
      .flatMap(validation => validation.message ?? []),
  };
}
