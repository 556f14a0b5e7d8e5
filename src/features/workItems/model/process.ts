export type StateCategory = 'Proposed' | 'InProgress' | 'Resolved' | 'Completed' | 'Removed';

export interface WorkItemState {
  name: string;
  category: StateCategory;
  color?: string;
}

export interface WorkItemType {
  name: string;
  color?: string;
  /** The service's name for the icon, such as `icon_book`. */
  iconId?: string;
  /** False for a disabled type, and for one that only tools create, such as Test Plan. */
  isCreatable: boolean;
  /** Such as `Microsoft.TaskCategory`. */
  categories: string[];
  /** The reference name of the main text. A Bug has Repro Steps in place of Description. */
  descriptionField: string;
  states: WorkItemState[];
  /** The only state that the service accepts for a new item. */
  initialState?: string;
  /** The names of the states that can follow each state. */
  transitions: Partial<Record<string, string[]>>;
}

export type FieldDataType =
  | 'string'
  | 'plainText'
  | 'html'
  | 'integer'
  | 'double'
  | 'boolean'
  | 'dateTime'
  | 'identity'
  | 'treePath';

export interface FieldDefinition {
  referenceName: string;
  name: string;
  dataType: FieldDataType;
}

/** A field's rules within one work item type. */
export interface TypeField {
  referenceName: string;
  name: string;
  isRequired: boolean;
  allowedValues: string[];
  defaultValue?: string;
}

export function findState(type: WorkItemType | undefined, stateName: string) {
  return type?.states.find(({ name }) => name === stateName);
}

/** Returns `currentState` and the states that can follow it, in workflow order. */
export function getAllowedStates(type: WorkItemType, currentState = ''): WorkItemState[] {
  const nextStates = type.transitions[currentState];
  return type.states.filter(
    ({ name }) => !nextStates || name === currentState || nextStates.includes(name),
  );
}
