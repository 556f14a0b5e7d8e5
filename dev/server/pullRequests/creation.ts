import type { Person } from '../core/people';
import { ServiceError } from '../core/serviceError';
import { getBranchHead, type Repository } from '../repos/git';
import { addIteration } from './iterations';
import { queueMerge } from './lifecycle';
import { getCurrentTime, type PullRequest } from './pullRequest';
import { getIdentity } from './reviewers';
import { getPullRequests } from './store';

const MAX_DESCRIPTION_LENGTH = 4000;

export interface CreationBody {
  sourceRefName: string;
  targetRefName: string;
  title?: string;
  description?: string;
  isDraft?: boolean;
  reviewers?: { id: string }[];
}

/** The service accepts only a full ref name. */
function parseRefName({ branches }: Repository, refName: string): string {
  const branch = /^refs\/heads\/(.+)/.exec(refName)?.[1];
  if (!branch || !branches.has(branch)) {
    const message = `TF401398: The pull request cannot be activated because ${refName} is not a branch.`;
    throw new ServiceError(400, 'GitPullRequestCannotBeActivated', message);
  }
  return branch;
}

export function createPullRequest(repository: Repository, body: CreationBody, author: Person) {
  const { title, description = '', isDraft = false, reviewers = [] } = body;
  const { organization } = repository.project;
  const pullRequests = getPullRequests(organization);
  const sourceBranch = parseRefName(repository, body.sourceRefName);
  const targetBranch = parseRefName(repository, body.targetRefName);

  if (!title || description.length > MAX_DESCRIPTION_LENGTH || sourceBranch === targetBranch) {
    const message = `A pull request needs a title, two different branches and a description of at most ${MAX_DESCRIPTION_LENGTH} characters.`;
    throw new ServiceError(400, 'InvalidArgumentValueException', message);
  }
  const isDuplicate = pullRequests.some(
    other =>
      other.status === 'active' &&
      other.repository === repository &&
      other.sourceBranch === sourceBranch &&
      other.targetBranch === targetBranch,
  );
  if (isDuplicate) {
    const message =
      'TF401179: An active pull request for the source and target branch already exists.';
    throw new ServiceError(409, 'GitPullRequestExistsException', message);
  }

  const pullRequest: PullRequest = {
    id: Math.max(0, ...pullRequests.map(({ id }) => id)) + 1,
    repository,
    sourceBranch,
    targetBranch,
    title,
    description: description || undefined,
    author,
    date: getCurrentTime(),
    status: 'active',
    isDraft,
    reviewers: reviewers.map(({ id }) => ({
      identity: getIdentity(organization, id),
      vote: 0,
      isRequired: false,
    })),
    workItemIds: [],
    iterations: [],
    threads: [],
  };
  addIteration(pullRequest, {
    source: getBranchHead(repository, sourceBranch),
    target: getBranchHead(repository, targetBranch),
    date: pullRequest.date,
  });
  queueMerge(pullRequest);
  pullRequests.push(pullRequest);
  return pullRequest;
}
