import { toList } from '../core/paging';
import {
  createRouter,
  getOrganization,
  getProject,
  getTeam,
  ORGANIZATION_API,
  PROJECT_API,
  TEAM_API,
  type RouteContext,
} from '../core/routing';
import { ServiceError } from '../core/serviceError';
import { CHILD_LINK, getLinkedIds } from './links';
import { toWorkItemRef } from './responses';
import { getQueryNode, getQueryRoots, toQueryResponse } from './savedQueries';
import { findWorkItem } from './store';
import { runWiql } from './wiql/runWiql';
import type { QueryScope } from './wiql/values';
import type { WorkItem } from './workItem';

const MAX_RESULT_COUNT = 20_000;
const MAX_QUERY_DEPTH = 2;

const WIQL_PATHS = [ORGANIZATION_API, PROJECT_API, TEAM_API].map(prefix => `${prefix}/wit/wiql`);
const SAVED_WIQL_PATHS = [PROJECT_API, TEAM_API].map(prefix => `${prefix}/wit/wiql/:queryId`);

function getQueryScope(context: RouteContext): QueryScope {
  return {
    organization: getOrganization(context),
    project: context.req.param('project') ? getProject(context) : undefined,
    team: context.req.param('team') ? getTeam(context) : undefined,
    user: context.var.user,
  };
}

function findMatches(context: RouteContext, wiql: string): WorkItem[] {
  const top = Number(context.req.query('$top') ?? Infinity);
  const items = runWiql(wiql, getQueryScope(context)).slice(0, top);
  if (items.length > MAX_RESULT_COUNT) {
    const message = `VS402337: The number of work items returned exceeds the size limit of ${MAX_RESULT_COUNT}. Change the query to return fewer items.`;
    throw new ServiceError(400, 'WorkItemTrackingQueryResultSizeLimitExceededException', message);
  }
  return items;
}

function toFlatResult(items: WorkItem[]) {
  return { queryType: 'flat', asOf: new Date().toISOString(), workItems: items.map(toWorkItemRef) };
}

/** Returns the link from `parent` to `item`, then those of its descendants, depth first. */
function toTreeLinks(item: WorkItem, parent?: WorkItem): object[] {
  const children = getLinkedIds(item.relations, CHILD_LINK).flatMap(
    id => findWorkItem(item.project.organization, id) ?? [],
  );
  const link = {
    rel: parent ? CHILD_LINK : null,
    source: parent ? toWorkItemRef(parent) : null,
    target: toWorkItemRef(item),
  };
  return [link, ...children.flatMap(child => toTreeLinks(child, item))];
}

function toTreeResult(roots: WorkItem[]) {
  const workItemRelations = roots.flatMap(root => toTreeLinks(root));
  return { queryType: 'tree', asOf: new Date().toISOString(), workItemRelations };
}

function getDepth(context: RouteContext): number {
  const depth = Number(context.req.query('$depth') ?? 0);
  if (depth > MAX_QUERY_DEPTH) {
    const message = `Acceptable range of depth of query tree is between 0 to ${MAX_QUERY_DEPTH}.`;
    throw new ServiceError(400, 'VssPropertyValidationException', message);
  }
  return depth;
}

export const queryRoutes = createRouter();

queryRoutes.on('POST', WIQL_PATHS, async context => {
  const { query } = await context.req.json<{ query: string }>();
  return context.json(toFlatResult(findMatches(context, query)));
});

queryRoutes.on('GET', SAVED_WIQL_PATHS, context => {
  const { wiql = '', queryType } = getQueryNode(getProject(context), context.req.param('queryId'));
  const items = findMatches(context, wiql);
  return context.json(queryType === 'tree' ? toTreeResult(items) : toFlatResult(items));
});

queryRoutes.get(`${PROJECT_API}/wit/queries`, context => {
  const roots = getQueryRoots(getProject(context));
  return context.json(toList(roots.map(root => toQueryResponse(root, getDepth(context)))));
});

queryRoutes.get(`${PROJECT_API}/wit/queries/:queryId`, context => {
  const node = getQueryNode(getProject(context), context.req.param('queryId'));
  return context.json(toQueryResponse(node, getDepth(context)));
});
