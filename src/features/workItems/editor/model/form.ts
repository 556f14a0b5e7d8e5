import type { Identity } from '../../../../shared/api';
import { FIELD } from '../../model/fieldNames';
import type { FieldDataType, TypeField } from '../../model/process';
import type { FieldValues, WorkItemDetail } from '../../model/workItem';
import type { RichTextFormat, RichTextInput } from '../richText/richTextInput';

/** What a control holds. The empty string is an empty field of any data type. */
export type FieldInput = string | Identity | RichTextInput;

/** Values by field reference name. */
export type FieldInputs = Partial<Record<string, FieldInput>>;

export interface EditorField extends TypeField {
  dataType: FieldDataType;
}

export interface EditorForm {
  project: string;
  type: string;
  /** Undefined while creating. */
  workItem?: WorkItemDetail;
  fields: EditorField[];
  /** The saved values, or those that a new item starts with. */
  initialValues: FieldValues;
  /** Only the fields that the user has changed. */
  inputs: FieldInputs;
}

export function isRichTextInput(input: FieldInput | undefined): input is RichTextInput {
  return typeof input === 'object' && 'text' in input;
}

export function getSavedValues(workItem: WorkItemDetail): FieldValues {
  return {
    ...workItem.fields,
    [FIELD.title]: workItem.title,
    [FIELD.state]: workItem.state,
    [FIELD.assignedTo]: workItem.assignedTo,
    [FIELD.areaPath]: workItem.areaPath,
    [FIELD.iterationPath]: workItem.iterationPath,
    [FIELD.priority]: workItem.priority,
    [FIELD.remainingWork]: workItem.remainingWork,
    [FIELD.tags]: workItem.tags.join(', '),
  };
}

export function getRichTextFormat({ workItem }: EditorForm, field: EditorField): RichTextFormat {
  return workItem?.markdownFields.includes(field.referenceName) ? 'markdown' : 'html';
}
