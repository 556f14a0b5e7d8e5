import { useState } from 'react';
import { useCurrentUser } from '../../../../shared/api';
import { useDraft } from '../../../../shared/device';
import type { Routes } from '../../../../shared/navigation/routes';
import { FIELD } from '../../model/fieldNames';
import { convertInputs, getChangedNames, type EditorDraft } from '../model/draft';
import { getEditorFields, TITLE_FIELD } from '../model/editorFields';
import type { FieldError } from '../model/fieldErrors';
import { getSavedValues, type EditorForm, type FieldInput, type FieldInputs } from '../model/form';
import { useEditorSources } from './useEditorSources';

type EditorParams = Routes['WorkItemEditor'];

export type Editor = ReturnType<typeof useEditorForm>;

function getDraftKey({ project, workItemId, parentId }: EditorParams): string {
  if (workItemId) {
    return `workItemEditor/${workItemId}`;
  }
  return parentId ? `workItemEditor/childOf/${parentId}` : `workItemEditor/new/${project}`;
}

/** Combines the saved item, its process and the stored draft into the editor's form. */
export function useEditorForm(params: EditorParams) {
  const { project, parentId } = params;
  const currentUser = useCurrentUser();
  const [draft, setDraft] = useDraft<EditorDraft>(getDraftKey(params));
  const [selectedTypeName, setSelectedTypeName] = useState(draft?.type ?? params.type);
  const [fieldErrors, setFieldErrors] = useState<FieldError[]>([]);
  const inputs = draft?.inputs ?? {};
  const [extraNames, setExtraNames] = useState(getChangedNames(inputs));

  const workItemId = params.workItemId ?? draft?.createdId;
  const sources = useEditorSources({ project, workItemId, parentId, typeName: selectedTypeName });
  const { workItem, parent, type } = sources;

  const presetValues = {
    [FIELD.areaPath]: params.areaPath ?? parent?.areaPath ?? project,
    [FIELD.iterationPath]: params.iterationPath ?? parent?.iterationPath ?? project,
    ...(params.isAssignedToMe && currentUser && { [FIELD.assignedTo]: currentUser }),
  };
  const earlyFields = workItemId && !workItem ? [] : [TITLE_FIELD];
  const form: EditorForm = {
    project,
    type: type?.name ?? '',
    workItem,
    inputs,
    fields:
      type && sources.isLoaded ? getEditorFields({ ...sources, type, extraNames }) : earlyFields,
    initialValues: workItem
      ? getSavedValues(workItem)
      : { ...presetValues, [FIELD.state]: type?.initialState },
  };

  function storeInputs(nextInputs: FieldInputs, typeName = type?.name) {
    const isEmpty = getChangedNames(nextInputs).length === 0 && !draft?.createdId;
    const baseRev = draft?.baseRev ?? workItem?.rev;
    setDraft(isEmpty ? undefined : { ...draft, inputs: nextInputs, type: typeName, baseRev });
  }

  /** An undefined `input` restores the field's initial value. */
  function setInput(referenceName: string, input: FieldInput | undefined) {
    storeInputs({ ...inputs, [referenceName]: input });
    setFieldErrors(fieldErrors.filter(error => error.referenceName !== referenceName));
  }

  function setType(typeName: string) {
    const nextType = sources.types?.find(({ name }) => name === typeName);
    if (type && nextType && nextType !== type) {
      setSelectedTypeName(typeName);
      storeInputs(convertInputs(inputs, type, nextType), typeName);
      setFieldErrors([]);
      setExtraNames([]);
    }
  }

  /** Shows each error at its field, and adds the fields that were hidden. */
  function showFieldErrors(errors: FieldError[]) {
    setFieldErrors(errors);
    setExtraNames(names => [...names, ...errors.map(({ referenceName }) => referenceName)]);
  }

  return {
    isNewItem: workItemId === undefined,
    parentId,
    sources,
    form,
    presetValues,
    draft,
    fieldErrors,
    setDraft,
    setInput,
    setType,
    showFieldErrors,
  };
}
