import { mapIdentity, type IdentityResponse } from '../../../../shared/api';
import { FIELD } from '../../model/fieldNames';
import type { FieldValue, WorkItemRelation } from '../../model/workItem';
import { getAttachments } from '../model/attachments';
import { isVisibleField } from '../model/fields';
import type { HistoryChange, HistoryEntry } from '../model/history';
import { getLinks } from '../model/links';

type ValueResponse = string | number | boolean | IdentityResponse | null | undefined;

export interface UpdateResponse {
  id: number;
  revisedBy: IdentityResponse;
  revisedDate?: string;
  fields?: Record<string, { oldValue?: ValueResponse; newValue?: ValueResponse }>;
  relations?: { added?: WorkItemRelation[]; removed?: WorkItemRelation[] };
}

const FIRST_UPDATE_ID = 1;

function mapValue(value: ValueResponse): FieldValue | undefined {
  if (value === null || value === '') {
    return undefined;
  }
  return typeof value === 'object' ? mapIdentity(value) : value;
}

function mapFieldChanges({ fields = {} }: UpdateResponse): HistoryChange[] {
  return Object.entries(fields)
    .filter(([referenceName]) => isVisibleField(referenceName))
    .map(([referenceName, { oldValue, newValue }]) => ({
      kind: 'field',
      referenceName,
      oldValue: mapValue(oldValue),
      newValue: mapValue(newValue),
    }));
}

function mapCommentChanges({ fields = {} }: UpdateResponse): HistoryChange[] {
  const { oldValue = 0, newValue = 0 } = fields['System.CommentCount'] ?? {};
  const difference = Number(newValue) - Number(oldValue);
  return difference === 0
    ? []
    : [{ kind: 'comment', action: difference > 0 ? 'added' : 'removed' }];
}

function mapRelationChanges(update: UpdateResponse, project: string): HistoryChange[] {
  return (['added', 'removed'] as const).flatMap(action => {
    const relations = update.relations?.[action] ?? [];
    return [
      ...getAttachments(relations).map(({ name }): HistoryChange => ({
        kind: 'attachment',
        action,
        name,
      })),
      ...getLinks(relations, project).map((link): HistoryChange => ({
        kind: 'link',
        action,
        link,
      })),
    ];
  });
}

/** A change to links alone has no changed date, and the latest `revisedDate` is in the year 9999. */
function mapChangedDate({ fields, revisedDate }: UpdateResponse): string | undefined {
  const date = fields?.[FIELD.changedDate]?.newValue ?? revisedDate;
  return typeof date === 'string' && !date.startsWith('9999') ? date : undefined;
}

/** Returns the updates that changed something visible, newest first. */
export function mapHistory(updates: UpdateResponse[], project: string): HistoryEntry[] {
  return updates
    .map((update): HistoryEntry => ({
      id: update.id,
      author: mapIdentity(update.revisedBy),
      changedDate: mapChangedDate(update),
      changes:
        update.id === FIRST_UPDATE_ID
          ? [{ kind: 'created' }]
          : [
              ...mapFieldChanges(update),
              ...mapCommentChanges(update),
              ...mapRelationChanges(update, project),
            ],
    }))
    .filter(entry => entry.changes.length > 0)
    .reverse();
}
