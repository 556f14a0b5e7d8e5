import { parseOrganizationUrl } from '../api';
import { decodeUrlSegment } from '../utils/decodeUrlSegment';

/** `project` and `repository` are absent when the link does not name them. */
export type LinkedRecord =
  | { kind: 'workItem'; project?: string; workItemId: number }
  | { kind: 'pullRequest'; project?: string; repository?: string; pullRequestId: number }
  | { kind: 'run'; project: string; runId: number }
  | { kind: 'commit'; project: string; repository: string; commitId: string };

/** `organization` is lower case. It is absent for `#123` and `!45`, which mean the active one. */
export type LinkTarget = LinkedRecord & { organization?: string };

/** Ids are 32-bit integers on the service. */
const MAX_ID = 2 ** 31 - 1;

function parseId(text: string | undefined): number | undefined {
  const id = Number(text);
  return /^\d+$/.test(text ?? '') && id > 0 && id <= MAX_ID ? id : undefined;
}

function getQueryValue(query: string, lowerCaseName: string): string | undefined {
  const pairs = query.split('&').map(pair => pair.split('='));
  return pairs.find(([name]) => name?.toLowerCase() === lowerCaseName)?.[1];
}

/** Parses the segments after `_git`. A repository named like its project omits the project. */
function parseRepositoryPath(
  projectSegment: string | undefined,
  segments: string[],
): LinkedRecord | null {
  const [repository, page, id = ''] = segments;
  if (!repository) {
    return null;
  }
  const project = projectSegment ?? repository;
  const pullRequestId = parseId(id);

  if (page?.toLowerCase() === 'pullrequest' && pullRequestId) {
    return { kind: 'pullRequest', project, repository, pullRequestId };
  }
  if (page?.toLowerCase() === 'commit' && /^[\da-f]{40}$/i.test(id)) {
    return { kind: 'commit', project, repository, commitId: id.toLowerCase() };
  }
  return null;
}

/** Parses `[/project[/team]]/_hub/...[?query][#fragment]`. */
function parseWebPath(webPath: string): LinkedRecord | null {
  const [, path = '', query = ''] = /^([^?#]*)\??([^#]*)/.exec(webPath) ?? [];
  const segments = path.split('/').filter(Boolean).map(decodeUrlSegment);
  const hubIndex = segments.findIndex(segment => segment.startsWith('_'));
  const hub = segments[hubIndex]?.toLowerCase();
  const project = hubIndex > 0 ? segments[0] : undefined;
  const pageSegments = segments.slice(hubIndex + 1);

  if (hub === '_git') {
    return parseRepositoryPath(project, pageSegments);
  }
  if (hub === '_build') {
    const runId = parseId(getQueryValue(query, 'buildid'));
    return project && runId ? { kind: 'run', project, runId } : null;
  }
  // Boards, backlogs and sprints name their open work item in the query.
  const workItemId =
    hub === '_workitems' || hub === '_queries'
      ? parseId(pageSegments[1] ?? getQueryValue(query, 'id'))
      : parseId(getQueryValue(query, 'workitem'));
  return workItemId ? { kind: 'workItem', project, workItemId } : null;
}

function parseReference(text: string): LinkedRecord | null {
  // NFKC maps the full-width "＃" and "！" of East Asian keyboards to ASCII.
  const [, prefix, digits] = /^(#|AB#|!)\s*(\d+)$/i.exec(text.normalize('NFKC')) ?? [];
  const id = parseId(digits);
  if (!id) {
    return null;
  }
  return prefix === '!'
    ? { kind: 'pullRequest', pullRequestId: id }
    : { kind: 'workItem', workItemId: id };
}

/**
 * Parses `#123`, `!45`, or the address of a work item, pull request, run or commit. The address
 * may use `https://`, `http://`, `pipit://` or no scheme. Returns null for anything else.
 */
export function parseLink(text: string): LinkTarget | null {
  // Mail clients wrap addresses in angle brackets.
  const link = text.trim().replace(/^<(.*)>$/, '$1');
  const url = parseOrganizationUrl(link.replace(/^(?:(?:https?|pipit):\/\/)?/i, 'https://'));
  if (!url) {
    return parseReference(link);
  }
  const record = parseWebPath(url.path);
  return record && { ...record, organization: url.organization };
}
