import { getPerson } from '../../dev/server/core/people';
import { getWorkItemStore } from '../../dev/server/workItems/store';

const project = 'Storefront';
const STORY = { project, workItemId: 101 };
const TASK = { project, workItemId: 116 };
const PIPELINE = { project, pipelineId: 1 };
const RUNNING_RUN = { project, runId: 2156 };
const FAILED_RUN = { project, runId: 2154 };
const REPOSITORY = { project, repository: 'storefront-web' };
const BRANCH = { ...REPOSITORY, branch: 'main' };
const ROOT_DIRECTORY = { ...BRANCH, path: '/' };
const PULL_REQUEST = { ...REPOSITORY, pullRequestId: 41 };
const OWN_THREAD = { reference: PULL_REQUEST, threadId: 2 };

async function getTeamRef(readData) {
  const teams = await readData('listProjectTeams', project);
  return { project, teamId: teams.find(team => team.isDefault).id };
}

async function getSprint(readData) {
  const teamRef = await getTeamRef(readData);
  const iterations = await readData('listTeamIterations', teamRef);
  return {
    team: await readData('getTeamSettings', teamRef),
    iteration: iterations.find(({ timeFrame }) => timeFrame === 'current'),
  };
}

async function getCommitReference(readData) {
  const { pages } = await readData('listBranchCommits', BRANCH);
  return { ...REPOSITORY, commitId: pages[0].items[0].commitId };
}

async function getPolicyTarget(readData) {
  const { pullRequest } = await readData('getPullRequest', PULL_REQUEST);
  return { projectId: pullRequest.projectId, pullRequestId: pullRequest.id };
}

/** An argument for each query of the demo dataset, or a function that loads one. */
export const QUERY_ARGUMENTS = {
  listProjects: undefined,
  getInboxSection: { name: 'assigned', projects: [] },

  listMyTeams: undefined,
  listProjectMembers: project,
  searchPeople: 'kenji',
  getIdentityId: async readData => (await readData('searchPeople', 'kenji'))[0].id,

  listWorkItems: { project, filters: {}, searchText: 'gift card' },
  listSavedQueries: project,
  listWorkItemTypes: project,
  listFieldDefinitions: project,
  listTypeFields: { project, type: 'Bug' },
  listPaths: { project, kind: 'areas' },
  getWorkItem: STORY,
  listWorkItemComments: STORY,
  listWorkItemHistory: STORY,
  listLinkedWorkItems: { ids: [102, 103] },
  getArtifactTitle: { kind: 'run', ...FAILED_RUN },

  listProjectTeams: project,
  getTeamSettings: getTeamRef,
  listTeamIterations: getTeamRef,
  getSprintItems: getSprint,
  async getBoard(readData) {
    const { team } = await getSprint(readData);
    return { team, level: team.backlogLevels[0] };
  },
  async getSprintCapacity(readData) {
    const { team, iteration } = await getSprint(readData);
    return { project, teamId: team.teamId, iterationId: iteration.id };
  },
  async getBurndownHistory(readData) {
    const sprint = await getSprint(readData);
    return { ...sprint, days: [sprint.iteration.dates.start] };
  },
  async getStandUpHistory(readData) {
    const sprint = await getSprint(readData);
    return { ...sprint, lastWorkingDay: sprint.iteration.dates.start };
  },

  listPipelines: project,
  listRunHistories: project,
  listRunApprovals: project,
  listReleaseApprovals: project,
  getPipelineSource: PIPELINE,
  listRuns: PIPELINE,
  getRun: FAILED_RUN,
  getRunTimeline: FAILED_RUN,
  getRunTestReport: FAILED_RUN,
  listRunCommits: FAILED_RUN,
  listRunWorkItems: FAILED_RUN,
  getLogLineCounts: FAILED_RUN,
  async getLogText(readData) {
    const [logId] = Object.keys(await readData('getLogLineCounts', FAILED_RUN));
    return { ...FAILED_RUN, logId: Number(logId) };
  },

  listRepositories: project,
  listBranches: REPOSITORY,
  listDirectory: ROOT_DIRECTORY,
  listBranchCommits: BRANCH,
  getCommit: getCommitReference,
  listCommitChanges: getCommitReference,
  async getBlobs(readData) {
    const entries = await readData('listDirectory', ROOT_DIRECTORY);
    return { ...REPOSITORY, objectIds: [entries.at(-1).objectId] };
  },

  listPullRequests: { project, involvement: 'all', status: 'active' },
  getPullRequest: PULL_REQUEST,
  getPullRequestPolicies: getPolicyTarget,
  listPullRequestThreads: { reference: PULL_REQUEST },
  listPullRequestCommits: PULL_REQUEST,
  listPullRequestWorkItems: PULL_REQUEST,
  listPullRequestChanges: {
    reference: PULL_REQUEST,
    comparison: { iterationId: 2, baseIterationId: 0 },
  },
};

export const MUTATION_ARGUMENTS = {
  createWorkItem: { project, type: 'Task', fields: { 'System.Title': 'Rotate the keys' } },
  updateWorkItem: { ...TASK, fields: { 'System.Title': 'Rotate the keys' } },
  deleteWorkItem: TASK,
  deleteTestCase(_readData, { server }) {
    const { fields } = getWorkItemStore(server.getOrganizations()[0]).get(TASK.workItemId);
    fields['System.WorkItemType'] = 'Test Case';
    return TASK;
  },
  async restoreWorkItem(readData) {
    await readData('deleteWorkItem', TASK);
    return TASK;
  },
  addWorkItemComment: { ...STORY, markdown: 'Use List<string> & retry' },
  editWorkItemComment: { ...STORY, commentId: 3, markdown: 'Merged' },
  deleteWorkItemComment: { ...STORY, commentId: 3 },
  addWorkItemLink: { ...TASK, linkType: 'related', targetId: 138 },
  async removeWorkItemRelation(readData) {
    const { relations } = await readData('getWorkItem', STORY);
    return { ...STORY, relation: relations[0] };
  },
  attachFile(_readData, { services }) {
    const uri = services.fileSystem.addFile(
      'picked/photo.jpg',
      new File(['photo bytes'], 'photo.jpg'),
    );
    const file = { name: 'photo.jpg', uri };
    return { ...TASK, file, onProgress: jest.fn(), onStored: jest.fn() };
  },

  queueRun: { ...PIPELINE, sourceBranch: 'refs/heads/main' },
  queueRerun: FAILED_RUN,
  retryFailedJobs: FAILED_RUN,
  cancelRun: RUNNING_RUN,
  async decideApproval(readData) {
    const [approval] = await readData('listRunApprovals', project);
    return { approval, decision: 'approved', comment: '' };
  },

  createPullRequest: {
    ...REPOSITORY,
    sourceBranch: 'feature/wishlist-sharing',
    targetBranch: 'main',
    title: 'Share wishlists',
    description: 'Adds a link. '.repeat(40).trim(),
    isDraft: false,
    reviewerIds: [],
  },
  updatePullRequest: { reference: PULL_REQUEST, update: { status: 'abandoned' } },
  savePullRequestReviewer: { reference: PULL_REQUEST, reviewerId: getPerson('kenji').id },
  createPullRequestThread: { reference: PULL_REQUEST, content: 'Looks good' },
  savePullRequestComment: { ...OWN_THREAD, content: 'Thanks' },
  deletePullRequestComment: { ...OWN_THREAD, commentId: 1 },
  setPullRequestThreadStatus: { ...OWN_THREAD, status: 'fixed' },
  async requeuePolicyEvaluation(readData) {
    const target = await getPolicyTarget(readData);
    const { evaluations } = await readData('getPullRequestPolicies', target);
    return { ...target, evaluationId: evaluations.find(({ kind }) => kind === 'build').id };
  },
};
