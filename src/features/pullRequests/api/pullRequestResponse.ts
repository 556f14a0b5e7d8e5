import { mapIdentity, mapOptionalTime, type IdentityResponse } from '../../../shared/api';
import type {
  MergeStatus,
  PullRequest,
  PullRequestStatus,
  Reviewer,
  Vote,
} from '../model/pullRequest';

export interface ReviewerResponse extends IdentityResponse {
  vote?: Vote;
  isRequired?: boolean;
  isContainer?: boolean;
}

export interface PullRequestResponse {
  pullRequestId: number;
  repository: { id: string; name: string; project: { id: string; name: string } };
  title: string;
  description?: string;
  sourceRefName: string;
  targetRefName: string;
  status: PullRequestStatus;
  isDraft?: boolean;
  mergeStatus?: MergeStatus;
  mergeFailureMessage?: string;
  lastMergeSourceCommit?: { commitId: string };
  lastMergeCommit?: { commitId: string };
  createdBy: IdentityResponse;
  creationDate: string;
  closedDate?: string;
  autoCompleteSetBy?: IdentityResponse;
  reviewers?: ReviewerResponse[];
}

export function mapReviewer(response: ReviewerResponse): Reviewer {
  return {
    identity: mapIdentity(response),
    vote: response.vote ?? 0,
    isRequired: response.isRequired ?? false,
    isGroup: response.isContainer ?? false,
  };
}

export function mapPullRequest(response: PullRequestResponse): PullRequest {
  const { repository, autoCompleteSetBy, reviewers = [] } = response;
  return {
    id: response.pullRequestId,
    projectId: repository.project.id,
    projectName: repository.project.name,
    repositoryId: repository.id,
    repositoryName: repository.name,
    title: response.title,
    description: response.description,
    sourceRefName: response.sourceRefName,
    targetRefName: response.targetRefName,
    status: response.status,
    isDraft: response.isDraft ?? false,
    mergeStatus: response.mergeStatus ?? 'notSet',
    mergeFailureMessage: response.mergeFailureMessage,
    lastMergeSourceCommit: response.lastMergeSourceCommit?.commitId,
    lastMergeCommit: response.lastMergeCommit?.commitId,
    createdBy: mapIdentity(response.createdBy),
    createdDate: response.creationDate,
    closedDate: mapOptionalTime(response.closedDate),
    autoCompleteSetBy: autoCompleteSetBy && mapIdentity(autoCompleteSetBy),
    reviewers: reviewers.filter(reviewer => reviewer.id).map(mapReviewer),
  };
}
