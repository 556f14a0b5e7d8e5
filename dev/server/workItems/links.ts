import type { Person } from '../core/people';
import { getWorkItemUrl } from './responses';
import { appendRevision, type Relation, type WorkItem } from './workItem';

export const CHILD_LINK = 'System.LinkTypes.Hierarchy-Forward';
export const PARENT_LINK = 'System.LinkTypes.Hierarchy-Reverse';
export const RELATED_LINK = 'System.LinkTypes.Related';

const LINK_NAMES: Record<string, string> = {
  [CHILD_LINK]: 'Child',
  [PARENT_LINK]: 'Parent',
  [RELATED_LINK]: 'Related',
  'System.LinkTypes.Dependency-Forward': 'Successor',
  'System.LinkTypes.Dependency-Reverse': 'Predecessor',
  'System.LinkTypes.Duplicate-Forward': 'Duplicate',
  'System.LinkTypes.Duplicate-Reverse': 'Duplicate Of',
};

export function isWorkItemLink({ rel }: Pick<Relation, 'rel'>): boolean {
  return rel in LINK_NAMES;
}

export function getTargetId({ url }: Pick<Relation, 'url'>): number {
  return Number(/\/workitems\/(\d+)$/i.exec(url)?.[1]);
}

export function getLinkedIds(relations: Relation[], rel: string): number[] {
  return relations.filter(relation => relation.rel === rel).map(getTargetId);
}

export function createLink(rel: string, target: WorkItem): Relation {
  return {
    rel,
    url: getWorkItemUrl(target),
    attributes: { isLocked: false, name: LINK_NAMES[rel] },
  };
}

/** Returns the relation that the target of a `rel` link from `source` holds. */
export function createReciprocalLink(rel: string, source: WorkItem): Relation {
  const reciprocalRel = rel.replace(/Forward|Reverse/, direction =>
    direction === 'Forward' ? 'Reverse' : 'Forward',
  );
  return createLink(reciprocalRel, source);
}

export function isSameRelation(left: Relation, right: Relation): boolean {
  return left.rel === right.rel && left.url === right.url;
}

/** Saves a change to links between work items, which leaves `rev` as it is. */
export function saveLinks(item: WorkItem, relations: Relation[], person: Person): void {
  const [parentId] = getLinkedIds(relations, PARENT_LINK);
  appendRevision(item, {
    rev: item.rev,
    fields: { ...item.fields, 'System.Parent': parentId },
    relations,
    revisedBy: person,
    time: new Date().toISOString(),
  });
}
