import { createGuid } from '../core/guid';
import policiesFixture from '../fixtures/pullRequests/policies.json';
import { findPolicyRun } from './policyRuns';
import { isTeam, type PullRequest } from './pullRequest';
import { isThreadDeleted } from './threads';

const POLICY_TYPE_IDS = {
  Build: '0609b952-1397-4640-95ec-e00a01b2c241',
  'Comment requirements': 'c6a1889d-b943-4856-b76f-9e46bb6b0df2',
  'Minimum number of reviewers': 'fa4e907d-c16b-4a4c-9dfa-4906e5d171dd',
  'Require a merge strategy': 'fa4e907d-c16b-4a4c-9dfa-4916e5d171ab',
  'Work item linking': '40e92b44-2fe1-4dd6-b3d8-74a9c21d0c6e',
};

interface Policy {
  repository: string;
  type: keyof typeof POLICY_TYPE_IDS;
  isBlocking: boolean;
  settings: Record<string, unknown>;
}

function listPolicies({ repository, targetBranch }: PullRequest): Policy[] {
  return (policiesFixture as Policy[]).filter(
    policy => policy.repository === repository.name && targetBranch === repository.defaultBranch,
  );
}

function evaluateReviewers({ reviewers, author }: PullRequest, minimumCount: number): string {
  const approvals = reviewers.filter(
    ({ identity, vote }) => vote > 0 && identity !== author && !isTeam(identity),
  );
  if (reviewers.some(({ vote }) => vote < 0)) {
    return 'rejected';
  }
  return approvals.length >= minimumCount ? 'approved' : 'queued';
}

function evaluateBuild(pullRequest: PullRequest) {
  const run = findPolicyRun(pullRequest);
  if (!run) {
    return { status: 'notApplicable' };
  }
  const finalStatus = run.result === 'succeeded' ? 'approved' : 'rejected';
  return {
    status: run.result ? finalStatus : 'running',
    context: { buildId: run.id, buildDefinitionName: run.definition.name, isExpired: false },
  };
}

function evaluatePolicy(pullRequest: PullRequest, { type, settings }: Policy): { status: string } {
  switch (type) {
    case 'Build':
      return evaluateBuild(pullRequest);
    case 'Comment requirements': {
      const hasActiveThread = pullRequest.threads.some(
        thread => ['active', 'pending'].includes(thread.status ?? '') && !isThreadDeleted(thread),
      );
      return { status: hasActiveThread ? 'rejected' : 'approved' };
    }
    case 'Minimum number of reviewers':
      return { status: evaluateReviewers(pullRequest, Number(settings.minimumApproverCount)) };
    case 'Require a merge strategy':
      return { status: 'approved' };
    case 'Work item linking':
      return { status: pullRequest.workItemIds.length > 0 ? 'approved' : 'rejected' };
  }
}

export function getArtifactId({ repository, id }: PullRequest): string {
  return `vstfs:///CodeReview/CodeReviewId/${repository.project.id}/${id}`;
}

/** Returns the service's evaluation record of each policy that applies to `pullRequest`. */
export function evaluatePolicies(pullRequest: PullRequest) {
  const artifactId = getArtifactId(pullRequest);
  return listPolicies(pullRequest)
    .map(policy => ({
      evaluationId: createGuid(`${artifactId}/${policy.type}`),
      artifactId,
      configuration: {
        isEnabled: true,
        isBlocking: policy.isBlocking,
        type: { id: POLICY_TYPE_IDS[policy.type], displayName: policy.type },
        settings: policy.settings,
      },
      ...evaluatePolicy(pullRequest, policy),
    }))
    .filter(({ status }) => status !== 'notApplicable');
}

/** Returns the name of a requirement that forbids completing with `mergeStrategy`, if any. */
export function findUnmetPolicy(pullRequest: PullRequest, mergeStrategy = 'noFastForward') {
  if (pullRequest.reviewers.some(({ isRequired, vote }) => isRequired && vote <= 0)) {
    return 'Required reviewers';
  }
  const settingName = `allow${mergeStrategy.replace(/^./, initial => initial.toUpperCase())}`;
  const strategyPolicy = listPolicies(pullRequest).find(
    ({ type, settings }) => type === 'Require a merge strategy' && !settings[settingName],
  );
  const evaluation = evaluatePolicies(pullRequest).find(
    ({ configuration, status }) => configuration.isBlocking && status !== 'approved',
  );
  return strategyPolicy?.type ?? evaluation?.configuration.type.displayName;
}
