import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAsyncAction } from '../../../../shared/hooks';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { showErrorToast } from '../../../../shared/ui';
import { useCreateWorkItemMutation, useUpdateWorkItemMutation } from '../../api/workItemsApi';
import { FIELD } from '../../model/fieldNames';
import type { FieldChanges } from '../../model/workItem';
import { collectChanges } from '../model/changes';
import { getRuleErrors, type FieldError } from '../model/fieldErrors';
import type { Editor } from './useEditorForm';

interface SaveCallbacks {
  /** Receives the reference name of the first field that has an error. */
  onInvalid: (referenceName: string) => void;
  onSaved: (workItemId: number) => void;
}

function omitState(changes: FieldChanges): FieldChanges {
  return Object.fromEntries(Object.entries(changes).filter(([name]) => name !== FIELD.state));
}

/** Validates and saves the form, and reloads the item after a conflict. */
export function useSaveForm(editor: Editor, { onInvalid, onSaved }: SaveCallbacks) {
  const { form, draft, sources, parentId, presetValues, setDraft, showFieldErrors } = editor;
  const { project, type, inputs } = form;
  const navigation = useStackNavigation();
  const [createWorkItem] = useCreateWorkItemMutation();
  const [updateWorkItem] = useUpdateWorkItemMutation();
  const [error, setError] = useState<unknown>();

  async function saveExistingItem(workItemId: number, fields: FieldChanges): Promise<number> {
    if (Object.keys(fields).length > 0) {
      await updateWorkItem({ project, workItemId, rev: draft?.baseRev, fields }).unwrap();
    }
    return workItemId;
  }

  /** The service creates items only in the initial state, so another state is a second write. */
  async function saveNewItem(changes: FieldChanges): Promise<number> {
    const attemptTimes = draft?.attemptTimes;
    setDraft({ inputs, type, attemptTimes: [...(attemptTimes ?? []), Date.now()] });
    const fields = omitState({ ...presetValues, ...changes });
    const created = await createWorkItem({
      project,
      type,
      parentId,
      fields,
      attemptTimes,
    }).unwrap();

    const state = changes[FIELD.state];
    if (typeof state === 'string' && state !== created.state) {
      const stateChange = { [FIELD.state]: state };
      setDraft({ inputs: stateChange, createdId: created.id });
      await updateWorkItem({ project, workItemId: created.id, fields: stateChange }).unwrap();
    }
    return created.id;
  }

  function reportFieldErrors(errors: FieldError[]) {
    showFieldErrors(errors);
    if (errors[0]) {
      onInvalid(errors[0].referenceName);
    }
  }

  async function saveForm() {
    const { changes, errors } = collectChanges(form);
    setError(undefined);
    reportFieldErrors(errors);
    if (errors.length > 0) {
      return;
    }
    Keyboard.dismiss();
    const workItemId = form.workItem
      ? await saveExistingItem(form.workItem.id, changes)
      : await saveNewItem(changes);
    setDraft(undefined);
    onSaved(workItemId);
  }

  /** Puts the user's edits on top of the newest revision. */
  async function reloadForm() {
    Keyboard.dismiss();
    const { rev } = await sources.reloadWorkItem();
    setDraft(draft && { ...draft, baseRev: rev });
    setError(undefined);
  }

  function handleSaveFailure(failure: unknown) {
    if (!navigation.isFocused()) {
      showErrorToast(failure);
      return;
    }
    const ruleErrors = getRuleErrors(failure).filter(({ referenceName }) =>
      sources.typeFields.some(field => field.referenceName === referenceName),
    );
    reportFieldErrors(ruleErrors);
    setError(ruleErrors.length > 0 ? undefined : failure);
  }

  const save = useAsyncAction(saveForm, handleSaveFailure);
  const reload = useAsyncAction(reloadForm, failure => showErrorToast(failure));

  return { error, save, reload };
}
