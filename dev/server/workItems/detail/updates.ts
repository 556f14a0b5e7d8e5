import { toIdentityRef } from '../../core/people';
import { isSameRelation } from '../links';
import { toFieldResponse } from '../responses';
import type { Fields, Relation, WorkItem } from '../workItem';

/** `revisedDate` is when the next revision replaced this one. */
const LATEST_REVISED_DATE = '9999-01-01T00:00:00Z';

function compareFields(item: WorkItem, oldFields: Fields, newFields: Fields) {
  const changes = Object.keys({ ...oldFields, ...newFields })
    .filter(name => oldFields[name] !== newFields[name])
    .map((name): [string, unknown] => [
      name,
      {
        oldValue: toFieldResponse(oldFields[name], item.project),
        newValue: toFieldResponse(newFields[name], item.project),
      },
    ]);
  return changes.length > 0 ? Object.fromEntries(changes) : undefined;
}

function subtractRelations(relations: Relation[], excluded: Relation[]): Relation[] | undefined {
  const difference = relations.filter(left => !excluded.some(right => isSameRelation(left, right)));
  return difference.length > 0 ? difference : undefined;
}

/** Returns what each save of `item` changed, oldest first. */
export function listUpdates(item: WorkItem) {
  return item.revisions.map(({ rev, fields, relations, revisedBy }, index) => {
    const previous = item.revisions[index - 1] ?? { fields: {}, relations: [] };
    const added = subtractRelations(relations, previous.relations);
    const removed = subtractRelations(previous.relations, relations);
    return {
      id: index + 1,
      workItemId: item.id,
      rev,
      revisedBy: toIdentityRef(revisedBy, item.project.organization.name),
      revisedDate: item.revisions[index + 1]?.time ?? LATEST_REVISED_DATE,
      fields: compareFields(item, previous.fields, fields),
      relations: (added ?? removed) && { added, removed },
    };
  });
}
