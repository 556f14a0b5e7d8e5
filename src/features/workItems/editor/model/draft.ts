import { FIELD } from '../../model/fieldNames';
import type { WorkItemType } from '../../model/process';
import type { FieldInputs } from './form';

/** The unsaved part of the editor, as it is stored on the device. */
export interface EditorDraft {
  inputs: FieldInputs;
  /** The revision that editing started from. */
  baseRev?: number;
  /** The type of a new item. */
  type?: string;
  /** When requests to create the item were sent, in epoch milliseconds. */
  attemptTimes?: number[];
  /** Set when the item has been created, but moving it to the chosen state has not succeeded. */
  createdId?: number;
}

export function getChangedNames(inputs: FieldInputs): string[] {
  return Object.keys(inputs).filter(name => inputs[name] !== undefined);
}

/** Adapts the inputs of a new item to another type: the text moves, and a foreign state goes. */
export function convertInputs(
  inputs: FieldInputs,
  previousType: WorkItemType,
  nextType: WorkItemType,
): FieldInputs {
  return {
    ...inputs,
    [previousType.descriptionField]: undefined,
    [nextType.descriptionField]: inputs[previousType.descriptionField],
    [FIELD.state]: nextType.states.find(({ name }) => name === inputs[FIELD.state])?.name,
  };
}
