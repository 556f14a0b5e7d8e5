import { getOffsetPage, toList } from '../core/paging';
import {
  createRouter,
  getOrganization,
  getProject,
  ORGANIZATION_API,
  PROJECT_API,
} from '../core/routing';
import { ServiceError } from '../core/serviceError';
import { getFieldDefinition } from './fields';
import { applyPatch, readPatchDocument } from './patch';
import { getWorkItemType } from './processes';
import { toWorkItemResponse } from './responses';
import { getDefaultFields } from './rules';
import {
  createNotFoundError,
  findWorkItem,
  getNextWorkItemId,
  getWorkItem,
  getWorkItemStore,
} from './store';
import { createWorkItem, getSnapshot } from './workItem';

interface BatchRequest {
  ids: number[];
  fields?: string[];
  $expand?: string;
  asOf?: string;
  errorPolicy?: string;
}

const MAX_BATCH_SIZE = 200;
const API_PREFIXES = [ORGANIZATION_API, PROJECT_API];
const ITEM_PATHS = API_PREFIXES.map(prefix => `${prefix}/wit/workitems/:workItemId{\\d+}`);
const BATCH_PATHS = API_PREFIXES.map(prefix => `${prefix}/wit/workitemsbatch`);

function validateBatchRequest({ ids, fields, $expand }: BatchRequest): void {
  if (ids.length === 0) {
    throw new ServiceError(400, 'ArgumentException', 'The ids collection must not be empty.');
  }
  if (ids.length > MAX_BATCH_SIZE) {
    const message = `VS403474: You requested ${ids.length} work items which exceeds the limit of ${MAX_BATCH_SIZE}.`;
    throw new ServiceError(400, 'WorkItemPageSizeExceededException', message);
  }
  if (fields && $expand) {
    const message = 'The expand parameter can not be used with the fields parameter.';
    throw new ServiceError(400, 'ConflictingParametersException', message);
  }
  fields?.forEach(getFieldDefinition);
}

export const itemRoutes = createRouter();

itemRoutes.on('GET', ITEM_PATHS, context =>
  context.json(toWorkItemResponse(getWorkItem(context), { expand: context.req.query('$expand') })),
);

itemRoutes.get(`${PROJECT_API}/wit/workItems/:workItemId/revisions`, context => {
  const item = getWorkItem(context);
  const revisionsByRev = new Map(item.revisions.map(revision => [revision.rev, revision]));
  const revisions = getOffsetPage(context, [...revisionsByRev.values()]);
  return context.json(
    toList(revisions.map(revision => toWorkItemResponse({ ...item, ...revision }))),
  );
});

itemRoutes.on('POST', BATCH_PATHS, async context => {
  const request = await context.req.json<BatchRequest>();
  validateBatchRequest(request);
  const responses = request.ids.map(id => {
    const item = findWorkItem(getOrganization(context), id);
    const snapshot = item && getSnapshot(item, request.asOf);
    if (snapshot) {
      return toWorkItemResponse(snapshot, { fields: request.fields, expand: request.$expand });
    }
    if (request.errorPolicy !== 'omit') {
      throw createNotFoundError(id);
    }
    return null;
  });
  // The service does not promise the order of the request.
  return context.json(toList(responses.sort((left, right) => (left?.id ?? 0) - (right?.id ?? 0))));
});

itemRoutes.post(`${PROJECT_API}/wit/workitems/:type{\\$[^/]+}`, async context => {
  const operations = await readPatchDocument(context);
  const project = getProject(context);
  const type = getWorkItemType(project, context.req.param('type').slice(1));
  const item = createWorkItem(getNextWorkItemId(project.organization), project);
  applyPatch(item, operations, context.var.user, getDefaultFields(project, type));
  getWorkItemStore(project.organization).set(item.id, item);
  return context.json(toWorkItemResponse(item, { expand: context.req.query('$expand') }));
});

itemRoutes.on('PATCH', ITEM_PATHS, async context => {
  const operations = await readPatchDocument(context);
  const item = getWorkItem(context);
  applyPatch(item, operations, context.var.user);
  return context.json(toWorkItemResponse(item, { expand: context.req.query('$expand') }));
});
