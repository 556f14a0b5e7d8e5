import type { Person } from '../core/people';
import { ServiceError } from '../core/serviceError';
import { createAttachmentRelation } from './detail/attachments';
import {
  CHILD_LINK,
  createLink,
  createReciprocalLink,
  getTargetId,
  isSameRelation,
  isWorkItemLink,
  PARENT_LINK,
  saveLinks,
} from './links';
import { createNotFoundError, findWorkItem } from './store';
import type { Relation, WorkItem } from './workItem';

export type RelationRequest = Pick<Relation, 'rel' | 'url'> & Partial<Relation>;

const RESOURCE_RELS = ['AttachedFile', 'Hyperlink', 'ArtifactLink'];

function hasParent({ relations }: WorkItem): boolean {
  return relations.some(({ rel }) => rel === PARENT_LINK);
}

function resolveLink(source: WorkItem, request: RelationRequest): Relation {
  const targetId = getTargetId(request);
  const target = findWorkItem(source.project.organization, targetId);
  if (!target) {
    throw createNotFoundError(targetId);
  }
  if (target.id === source.id) {
    const message = 'TF201035: A work item cannot be linked to itself.';
    throw new ServiceError(400, 'WorkItemLinkCircularException', message);
  }
  const child = { [PARENT_LINK]: source, [CHILD_LINK]: target }[request.rel];
  if (child && hasParent(child)) {
    const message = `TF201036: Work item ${child.id} can have only one Parent link.`;
    throw new ServiceError(400, 'WorkItemLinkAddExtraParentException', message);
  }
  return createLink(request.rel, target);
}

function resolveResource({ project }: WorkItem, request: RelationRequest): Relation {
  return request.rel === 'AttachedFile'
    ? createAttachmentRelation(project, request.url)
    : { attributes: {}, ...request };
}

/** Validates a relation that a patch adds to `source`, and returns its stored form. */
export function resolveRelation(source: WorkItem, request: RelationRequest): Relation {
  if (!isWorkItemLink(request) && !RESOURCE_RELS.includes(request.rel)) {
    const message = `Unknown relation type ${request.rel}.`;
    throw new ServiceError(400, 'VssPropertyValidationException', message);
  }
  const relation = isWorkItemLink(request)
    ? resolveLink(source, request)
    : resolveResource(source, request);
  if (source.relations.some(existing => isSameRelation(existing, relation))) {
    throw new ServiceError(400, 'RelationAlreadyExistsException', 'Relation already exists.');
  }
  return relation;
}

/** Mirrors on each target the links that the last save of `source` added or removed. */
export function syncReciprocalLinks(source: WorkItem, person: Person): void {
  const previousRelations = source.revisions.at(-2)?.relations ?? [];
  const added = source.relations.filter(relation => !previousRelations.includes(relation));
  const removed = previousRelations.filter(relation => !source.relations.includes(relation));

  for (const link of [...removed, ...added].filter(isWorkItemLink)) {
    const target = findWorkItem(source.project.organization, getTargetId(link));
    if (target) {
      const reciprocal = createReciprocalLink(link.rel, source);
      const others = target.relations.filter(relation => !isSameRelation(relation, reciprocal));
      saveLinks(target, added.includes(link) ? [...others, reciprocal] : others, person);
    }
  }
}
