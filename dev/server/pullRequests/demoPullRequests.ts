import { getFixtureTime, type Organization, type Project } from '../core/organizations';
import { getPerson } from '../core/people';
import { findByIdOrName } from '../core/routing';
import { addCommit, getBranchHead, readFileText, type Commit } from '../repos/git';
import { listCommits } from '../repos/history';
import { getRepositoryByName } from '../repos/store';
import { addIteration, getComparedCommits } from './iterations';
import { setStatus } from './lifecycle';
import type { LineSpan, PullRequest } from './pullRequest';
import { listFixtures, type PullRequestFixture, type ThreadFixture } from './pullRequestFixtures';
import { castVote } from './reviewers';
import { addComment, addThread } from './threads';

const TARGET_BRANCH = 'main';

function findCommit(head: Commit, isMatch: (commit: Commit) => boolean): Commit {
  const commit = listCommits(head).find(isMatch);
  if (!commit) {
    throw new Error(`No ancestor of "${head.message}" matches the pull request fixture.`);
  }
  return commit;
}

function replayCompletion(pullRequest: PullRequest): void {
  const { repository, title, author, date } = pullRequest;
  const head = getBranchHead(repository, TARGET_BRANCH);
  const source = findCommit(head, commit => commit.message.startsWith(title));
  addIteration(pullRequest, { source, target: source.parents[0] ?? head, date });
  pullRequest.mergeCommit = source;
  setStatus(pullRequest, 'completed', author, source.date);
}

/** The first iteration holds the commits made before creation. Each later commit is one push. */
function replayPushes(pullRequest: PullRequest, { file }: PullRequestFixture): void {
  const { repository, sourceBranch: branch, title: message, author, date } = pullRequest;
  const isBeforeCreation = (commit: Commit) => commit.date <= date;
  const target = getBranchHead(repository, TARGET_BRANCH);
  if (file) {
    const files = { [file.path]: `${file.lines.join('\n')}\n` };
    const from = findCommit(target, isBeforeCreation);
    addCommit(repository, { branch, from, author, message, date, files });
  }
  const head = getBranchHead(repository, branch);
  const firstSource = findCommit(head, isBeforeCreation);
  addIteration(pullRequest, { source: firstSource, target, date });
  for (const source of listCommits(head, firstSource).reverse()) {
    addIteration(pullRequest, { source, target, date: source.date });
  }
}

function findSpan(pullRequest: PullRequest, fixture: ThreadFixture): LineSpan | undefined {
  const text = fixture.newLine ?? fixture.oldLine;
  if (!fixture.filePath || !text) {
    return undefined;
  }
  const side = fixture.newLine ? 'right' : 'left';
  const commit = getComparedCommits(pullRequest, 1, 0)[side];
  const lines = readFileText(commit, fixture.filePath).split('\n');
  const line = lines.findIndex(candidate => candidate.includes(text)) + 1;
  const lineText = lines[line - 1];
  if (lineText === undefined) {
    throw new Error(`${fixture.filePath} has no line "${text}" in the first iteration.`);
  }
  return { side, commit, start: { line, offset: 1 }, end: { line, offset: lineText.length + 1 } };
}

function replayThread(pullRequest: PullRequest, fixture: ThreadFixture): void {
  const comments = fixture.comments.map(({ author, hoursAgo, content }) => ({
    author: getPerson(author),
    date: getFixtureTime(pullRequest.repository.project.organization, hoursAgo),
    content: expandMentions(content),
  }));
  const thread = addThread(pullRequest, {
    date: comments[0]?.date ?? pullRequest.date,
    status: fixture.status,
    filePath: fixture.filePath,
    span: findSpan(pullRequest, fixture),
  });
  comments.forEach(comment => addComment(thread, comment));
}

/** Replaces `@<alias>` with `@<IDENTITY-ID>`, in upper case as the web editor writes it. */
function expandMentions(text: string): string {
  return text.replace(/@<(\w+)>/g, (_, alias: string) => `@<${getPerson(alias).id.toUpperCase()}>`);
}

function loadPullRequest(project: Project, fixture: PullRequestFixture): PullRequest {
  const { reviewers = [], requiredReviewers = [], votes = [], threads = [] } = fixture;
  const getTime = (hoursAgo: number) => getFixtureTime(project.organization, hoursAgo);
  const author = getPerson(fixture.author);
  const pullRequest: PullRequest = {
    id: fixture.id,
    repository: getRepositoryByName(project, fixture.repository),
    sourceBranch: fixture.branch,
    targetBranch: TARGET_BRANCH,
    title: fixture.title,
    description: expandMentions(fixture.description.join('\n')) || undefined,
    author,
    date: getTime(fixture.hoursAgo),
    status: 'active',
    isDraft: fixture.isDraft ?? false,
    autoCompleteSetBy: fixture.isAutoComplete ? author : undefined,
    reviewers: [...requiredReviewers, ...reviewers].map(name => ({
      identity: findByIdOrName(project.teams, name) ?? getPerson(name),
      vote: 0,
      isRequired: requiredReviewers.includes(name),
    })),
    workItemIds: fixture.workItemIds ?? [],
    iterations: [],
    threads: [],
  };

  if (fixture.isCompleted) {
    replayCompletion(pullRequest);
  } else {
    replayPushes(pullRequest, fixture);
  }
  threads.forEach(thread => replayThread(pullRequest, thread));
  for (const { voter, vote, hoursAgo } of votes) {
    castVote(pullRequest, getPerson(voter), vote, getTime(hoursAgo));
  }
  if (fixture.abandonedHoursAgo) {
    setStatus(pullRequest, 'abandoned', author, getTime(fixture.abandonedHoursAgo));
  }

  // Thread ids follow the order of creation.
  pullRequest.threads.sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
  pullRequest.threads.forEach((thread, index) => (thread.id = index + 1));
  return pullRequest;
}

export function loadDemoPullRequests({ projects, dataset }: Organization): PullRequest[] {
  return listFixtures(dataset).flatMap(fixture => {
    const project = findByIdOrName(projects, fixture.project);
    return project ? [loadPullRequest(project, fixture)] : [];
  });
}
