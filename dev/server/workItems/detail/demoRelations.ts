import type { Project } from '../../core/organizations';
import resourcesFixture from '../../fixtures/workItems/resources.json';
import { listRuns } from '../../pipelines/store';
import { getBranchHead } from '../../repos/git';
import { getRepositoryByName } from '../../repos/store';
import type { Relation, WorkItem } from '../workItem';
import { createAttachmentRelation, storeFixtureAttachment } from './attachments';

interface CodeFixture {
  repository: string;
  branch: string;
  pullRequestId: number;
}

interface ResourceFixture {
  attachments?: string[];
  hyperlinks?: { url: string; comment: string }[];
  code?: CodeFixture;
}

/** Keyed by `<project name>/<work item id>`. */
const FIXTURES: Partial<Record<string, ResourceFixture>> = resourcesFixture;

function createArtifactLink(name: string, path: string): Relation {
  return { rel: 'ArtifactLink', url: `vstfs:///${path}`, attributes: { name } };
}

function createCodeLinks(project: Project, fixture: CodeFixture): Relation[] {
  const { branch, pullRequestId } = fixture;
  const repository = getRepositoryByName(project, fixture.repository);
  const encodeId = (id: string | number) =>
    encodeURIComponent(`${project.id}/${repository.id}/${id}`);
  const run = listRuns(project).find(
    ({ sourceBranch }) => sourceBranch === `refs/pull/${pullRequestId}/merge`,
  );

  return [
    createArtifactLink('Pull Request', `Git/PullRequestId/${encodeId(pullRequestId)}`),
    createArtifactLink('Branch', `Git/Ref/${encodeId(`GB${branch}`)}`),
    createArtifactLink(
      'Fixed in Commit',
      `Git/Commit/${encodeId(getBranchHead(repository, branch).id)}`,
    ),
    ...(run ? [createArtifactLink('Build', `Build/Build/${run.id}`)] : []),
  ];
}

/** Returns the attachments of a demo item, and its links to anything but work items. */
export function createDemoRelations({ id, project }: WorkItem): Relation[] {
  const { attachments = [], hyperlinks = [], code } = FIXTURES[`${project.name}/${id}`] ?? {};
  return [
    ...attachments.map(name =>
      createAttachmentRelation(project, storeFixtureAttachment(project, name)),
    ),
    ...(code ? createCodeLinks(project, code) : []),
    ...hyperlinks.map(({ url, comment }) => ({ rel: 'Hyperlink', url, attributes: { comment } })),
  ];
}
