import {
  apiPath,
  readCurrentUser,
  toApiError,
  type HttpClient,
  type OperationContext,
} from '../../../shared/api';
import { FIELD } from '../model/fieldNames';
import type { FieldChanges, WorkItemDetail } from '../model/workItem';
import type { WorkItemResponse } from './workItemMappers';
import { patchWorkItem, type WorkItemUpdate } from './workItemWrites';

type ComparedValue = WorkItemResponse['fields'][string] | null;

function toComparable(value: ComparedValue) {
  return typeof value === 'object' ? value?.uniqueName?.toLowerCase() : value;
}

/** True when `fields` would overwrite a value that was saved between `base` and `revision`. */
function overwritesChange(
  fields: FieldChanges,
  base: WorkItemResponse,
  revision: WorkItemResponse,
) {
  return Object.entries(fields).some(([name, newValue]) => {
    const savedValue = toComparable(revision.fields[name]);
    return savedValue !== toComparable(base.fields[name]) && savedValue !== toComparable(newValue);
  });
}

/**
 * Returns the newest `rev` if the user saved every revision after `baseRev`, and the update
 * overwrites none of them: a comment, an attachment, or this same update whose response was lost.
 */
async function findCompatibleRev(
  { project, workItemId, fields = {} }: WorkItemUpdate,
  baseRev: number,
  context: OperationContext,
): Promise<number | undefined> {
  const [user, [base, ...newerRevisions]] = await Promise.all([
    readCurrentUser(context),
    context.scope.client.getList<WorkItemResponse>(
      apiPath`/${project}/_apis/wit/workItems/${workItemId}/revisions`,
      { params: { $skip: baseRev - 1 } },
    ),
  ]);
  const isCompatible =
    base &&
    newerRevisions.every(
      revision =>
        revision.fields[FIELD.changedBy]?.id === user.id &&
        !overwritesChange(fields, base, revision),
    );
  return isCompatible ? newerRevisions.at(-1)?.rev : undefined;
}

/** Patches the item, and repeats the patch once if its conflict was not with someone else. */
export async function updateWorkItem(
  client: HttpClient,
  update: WorkItemUpdate,
  context: OperationContext,
): Promise<WorkItemDetail> {
  try {
    return await patchWorkItem(client, update);
  } catch (error) {
    if (toApiError(error).kind !== 'conflict' || update.rev === undefined) {
      throw error;
    }
    // If the check itself fails, the conflict stands.
    const rev = await findCompatibleRev(update, update.rev, context).catch(() => undefined);
    if (rev === undefined) {
      throw error;
    }
    return patchWorkItem(client, { ...update, rev });
  }
}
