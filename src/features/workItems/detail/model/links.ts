import { decodeUrlSegment } from '../../../../shared/utils/decodeUrlSegment';
import { getShortCommitId } from '../../../repos';
import { LINK_RELATIONS, LINK_TYPES, type LinkType } from '../../model/linkTypes';
import type { WorkItemRelation } from '../../model/workItem';

export interface WorkItemLink {
  kind: 'workItem';
  workItemId: number;
  linkType?: LinkType;
  /** The service's name for the link's type, such as "Successor". */
  typeName?: string;
}

/** `project` and `repository` are GUIDs. */
export type ArtifactLink =
  | { kind: 'pullRequest'; project: string; repository: string; pullRequestId: number }
  | { kind: 'commit'; project: string; repository: string; commitId: string }
  | { kind: 'branch'; project: string; repository: string; branch: string }
  | { kind: 'run'; project: string; runId: number }
  | { kind: 'hyperlink'; url: string; comment?: string };

export type Link = WorkItemLink | ArtifactLink;

const WORK_ITEM_URL_PATTERN = /\/_apis\/wit\/workItems\/(\d+)$/i;
const RUN_URL_PATTERN = /^vstfs:\/{3}Build\/Build\/(\d+)$/i;
const GIT_URL_PATTERN = /^vstfs:\/{3}Git\/(\w+)\/([\w-]+)(?:%2F|\/)([\w-]+)(?:%2F|\/)(.+)$/i;

function parseArtifactUrl(url: string, itemProject: string): ArtifactLink | undefined {
  const runId = RUN_URL_PATTERN.exec(url)?.[1];
  if (runId) {
    return { kind: 'run', project: itemProject, runId: Number(runId) };
  }
  const [, type = '', project = '', repository = '', id = ''] = GIT_URL_PATTERN.exec(url) ?? [];
  switch (type.toLowerCase()) {
    case 'pullrequestid':
      return { kind: 'pullRequest', project, repository, pullRequestId: Number(id) };
    case 'commit':
      return { kind: 'commit', project, repository, commitId: id };
    case 'ref':
      return {
        kind: 'branch',
        project,
        repository,
        branch: decodeUrlSegment(id.replace(/^GB/, '')),
      };
    default:
      return undefined;
  }
}

function parseRelation(
  { rel, url, attributes }: WorkItemRelation,
  project: string,
): Link | undefined {
  if (rel === 'ArtifactLink') {
    return parseArtifactUrl(url, project);
  }
  if (rel === 'Hyperlink') {
    return { kind: 'hyperlink', url, comment: attributes?.comment };
  }
  // The id of a remote link belongs to another organization.
  if (rel.startsWith('System.LinkTypes.Remote.')) {
    return { kind: 'hyperlink', url: url.replace(WORK_ITEM_URL_PATTERN, '/_workitems/edit/$1') };
  }
  const workItemId = Number(WORK_ITEM_URL_PATTERN.exec(url)?.[1]);
  const linkType = LINK_TYPES.find(type => LINK_RELATIONS[type] === rel);
  return workItemId
    ? { kind: 'workItem', workItemId, linkType, typeName: attributes?.name }
    : undefined;
}

function getSortRank(link: Link): number {
  if (link.kind !== 'workItem') {
    return LINK_TYPES.length + 1;
  }
  return link.linkType ? LINK_TYPES.indexOf(link.linkType) : LINK_TYPES.length;
}

/** Returns the links that the app can open, each with its relation, in display order. */
export function getLinkEntries(
  relations: WorkItemRelation[],
  project: string,
): { link: Link; relation: WorkItemRelation }[] {
  return relations
    .flatMap(relation => {
      const link = parseRelation(relation, project);
      return link ? { link, relation } : [];
    })
    .sort((left, right) => getSortRank(left.link) - getSortRank(right.link));
}

/** `project` holds the work item. */
export function getLinks(relations: WorkItemRelation[], project: string): Link[] {
  return getLinkEntries(relations, project).map(({ link }) => link);
}

export function getLinkedWorkItemIds(links: Link[]): number[] {
  return links.flatMap(link => (link.kind === 'workItem' ? link.workItemId : []));
}

/** Returns the short text by which people refer to the target of `link`. */
export function getLinkReference(link: Link): string {
  switch (link.kind) {
    case 'workItem':
      return `#${link.workItemId}`;
    case 'pullRequest':
      return `!${link.pullRequestId}`;
    case 'commit':
      return getShortCommitId(link.commitId);
    case 'branch':
      return link.branch;
    case 'run':
      return String(link.runId);
    case 'hyperlink':
      return /^https?:\/\/([^/?#]+)/i.exec(link.url)?.[1] ?? link.url;
  }
}
