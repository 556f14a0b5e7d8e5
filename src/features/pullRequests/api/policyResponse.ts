import { MERGE_STRATEGIES, type MergeStrategy } from '../model/completion';
import type { Policies, PolicyEvaluation, PolicyKind, PolicyStatus } from '../model/policy';

interface PolicySettings {
  displayName?: string | null;
  /** The name of an external status check. */
  defaultDisplayName?: string | null;
  statusName?: string;
  minimumApproverCount?: number;
  allowNoFastForward?: boolean;
  allowSquash?: boolean;
  allowRebase?: boolean;
  allowRebaseMerge?: boolean;
  /** The only setting of a policy that predates the four `allow` settings. */
  useSquashMerge?: boolean;
}

export interface PolicyEvaluationResponse {
  evaluationId: string;
  status: string;
  configuration: {
    isBlocking?: boolean;
    type: { id: string; displayName: string };
    settings: PolicySettings;
  };
  context?: { buildId?: number; buildDefinitionName?: string; isExpired?: boolean } | null;
}

const MERGE_STRATEGY_TYPE_ID = 'fa4e907d-c16b-4a4c-9dfa-4916e5d171ab';

const KIND_BY_TYPE_ID: Record<string, PolicyKind> = {
  '0609b952-1397-4640-95ec-e00a01b2c241': 'build',
  'fa4e907d-c16b-4a4c-9dfa-4906e5d171dd': 'minimumReviewers',
  'fd2167ab-b0be-447a-8ec8-39368250530e': 'requiredReviewers',
  'c6a1889d-b943-4856-b76f-9e46bb6b0df2': 'comments',
  '40e92b44-2fe1-4dd6-b3d8-74a9c21d0c6e': 'workItems',
};

const STATUS_BY_SERVICE_STATUS: Record<string, PolicyStatus> = {
  approved: 'passed',
  rejected: 'failed',
  broken: 'failed',
  running: 'running',
};

function isStrategyAllowed(strategy: MergeStrategy, settings: PolicySettings): boolean {
  const isAllowedByStrategy = {
    noFastForward: settings.allowNoFastForward,
    squash: settings.allowSquash,
    rebase: settings.allowRebase,
    rebaseMerge: settings.allowRebaseMerge,
  };
  if (Object.values(isAllowedByStrategy).includes(true)) {
    return isAllowedByStrategy[strategy] === true;
  }
  return strategy === (settings.useSquashMerge ? 'squash' : 'noFastForward');
}

function mapEvaluation(response: PolicyEvaluationResponse): PolicyEvaluation {
  const { evaluationId, status, configuration, context } = response;
  const { type, settings, isBlocking = false } = configuration;
  return {
    id: evaluationId,
    kind: KIND_BY_TYPE_ID[type.id] ?? 'other',
    name:
      settings.displayName ||
      context?.buildDefinitionName ||
      settings.defaultDisplayName ||
      settings.statusName ||
      type.displayName,
    status: context?.isExpired ? 'expired' : (STATUS_BY_SERVICE_STATUS[status] ?? 'waiting'),
    isBlocking,
    // The id is 0 until a run has been queued.
    runId: context?.buildId || undefined,
    minimumApproverCount: settings.minimumApproverCount,
  };
}

/** A merge strategy policy is met by the choice made at completion, so it is not an evaluation. */
export function mapPolicies(responses: PolicyEvaluationResponse[]): Policies {
  const applicable = responses.filter(({ status }) => status !== 'notApplicable');
  const strategyPolicies = applicable.filter(
    ({ configuration }) => configuration.type.id === MERGE_STRATEGY_TYPE_ID,
  );
  return {
    evaluations: applicable.filter(policy => !strategyPolicies.includes(policy)).map(mapEvaluation),
    allowedStrategies: MERGE_STRATEGIES.filter(strategy =>
      strategyPolicies.every(policy => isStrategyAllowed(strategy, policy.configuration.settings)),
    ),
  };
}
