import { toTeamIdentityRef } from '../core/organizations';
import { SERVICE_IDENTITY, toIdentityRef, type Person } from '../core/people';
import type { Change } from '../repos/changes';
import { toChangeEntry } from '../repos/responses';
import { getIteration } from './iterations';
import { getMergeStatus } from './lifecycle';
import {
  isTeam,
  type Comment,
  type Iteration,
  type PullRequest,
  type Reviewer,
  type Thread,
} from './pullRequest';
import { isThreadDeleted } from './threads';

const MAX_LISTED_DESCRIPTION_LENGTH = 400;

function toPersonRef(person: Person, { repository }: PullRequest) {
  return toIdentityRef(person, repository.project.organization.name);
}

export function toReviewerResponse(reviewer: Reviewer, pullRequest: PullRequest) {
  const { identity, vote, isRequired } = reviewer;
  const identityRef = isTeam(identity)
    ? toTeamIdentityRef(identity, pullRequest.repository.project)
    : toPersonRef(identity, pullRequest);
  return { ...identityRef, descriptor: undefined, vote, isRequired: isRequired || undefined };
}

export function toPullRequestResponse(pullRequest: PullRequest) {
  const { repository, mergeCommit, autoCompleteSetBy, reviewers } = pullRequest;
  const { id, name } = repository.project;
  return {
    pullRequestId: pullRequest.id,
    repository: { id: repository.id, name: repository.name, project: { id, name } },
    title: pullRequest.title,
    description: pullRequest.description,
    sourceRefName: `refs/heads/${pullRequest.sourceBranch}`,
    targetRefName: `refs/heads/${pullRequest.targetBranch}`,
    status: pullRequest.status,
    isDraft: pullRequest.isDraft,
    mergeStatus: getMergeStatus(pullRequest),
    lastMergeSourceCommit: { commitId: getIteration(pullRequest).source.id },
    lastMergeCommit: mergeCommit && { commitId: mergeCommit.id },
    createdBy: toPersonRef(pullRequest.author, pullRequest),
    creationDate: pullRequest.date,
    closedDate: pullRequest.closedDate,
    autoCompleteSetBy: autoCompleteSetBy && toPersonRef(autoCompleteSetBy, pullRequest),
    completionOptions: pullRequest.completionOptions,
    reviewers: reviewers.map(reviewer => toReviewerResponse(reviewer, pullRequest)),
    supportsIterations: true,
  };
}

export function toPullRequestListItem(pullRequest: PullRequest) {
  const description = pullRequest.description?.slice(0, MAX_LISTED_DESCRIPTION_LENGTH);
  return { ...toPullRequestResponse(pullRequest), description };
}

export function toIterationResponse({ id, date, source, target, mergeBase }: Iteration) {
  return {
    id,
    createdDate: date,
    sourceRefCommit: { commitId: source.id },
    targetRefCommit: { commitId: target.id },
    commonRefCommit: { commitId: mergeBase.id },
  };
}

/** A deleted file has a null `item.path`, and its path in `originalPath`. */
export function toIterationChange(change: Change, index: number) {
  const { changeType, item } = toChangeEntry(change);
  return {
    changeTrackingId: index + 1,
    changeType,
    item: change.newFile ? item : { ...item, path: null },
    originalPath: change.newFile ? change.originalPath : change.path,
  };
}

export function toCommentResponse(comment: Comment, thread: Thread, pullRequest: PullRequest) {
  const { id, author, content, date, editedDate = date } = comment;
  return {
    id,
    parentCommentId: id === 1 ? 0 : 1,
    author: thread.event ? SERVICE_IDENTITY : toPersonRef(author, pullRequest),
    commentType: thread.event ? 'system' : 'text',
    content,
    isDeleted: content === undefined || undefined,
    publishedDate: date,
    lastContentUpdatedDate: editedDate,
  };
}

function toProperties(properties: Record<string, string | number>) {
  return Object.fromEntries(
    Object.entries(properties).map(([name, $value]) => [
      name,
      { $type: typeof $value === 'number' ? 'System.Int32' : 'System.String', $value },
    ]),
  );
}

export function toThreadResponse(thread: Thread, pullRequest: PullRequest) {
  const { id, date, status, filePath, span, comments, event } = thread;
  const positions = span && {
    [`${span.side}FileStart`]: span.start,
    [`${span.side}FileEnd`]: span.end,
  };
  return {
    id,
    status,
    publishedDate: date,
    isDeleted: isThreadDeleted(thread),
    threadContext: filePath ? { filePath, ...positions } : null,
    comments: comments.map(comment => toCommentResponse(comment, thread, pullRequest)),
    properties: toProperties(event?.properties ?? {}),
    identities: event ? { 1: toPersonRef(event.actor, pullRequest) } : null,
  };
}
