import { ESTIMATE_FIELDS, FIELD } from '../../model/fieldNames';
import {
  getAllowedStates,
  type FieldDefinition,
  type TypeField,
  type WorkItemType,
} from '../../model/process';
import type { WorkItemDetail } from '../../model/workItem';
import type { EditorField } from './form';

/** Every type has a title, so the user can type it while the process loads. */
export const TITLE_FIELD: EditorField = {
  referenceName: FIELD.title,
  name: 'Title',
  dataType: 'string',
  isRequired: true,
  allowedValues: [],
};

const PLANNING_FIELDS = [
  FIELD.assignedTo,
  FIELD.state,
  FIELD.priority,
  FIELD.iterationPath,
  FIELD.areaPath,
];

interface FieldSources {
  type: WorkItemType;
  typeFields: TypeField[];
  definitions: FieldDefinition[];
  workItem?: WorkItemDetail;
  /** Further reference names to show, such as those of rule errors. */
  extraNames: string[];
}

/** Returns the fields of the form in display order. */
export function getEditorFields(sources: FieldSources): EditorField[] {
  const { type, typeFields, definitions, workItem, extraNames } = sources;
  const stateNames = (workItem ? getAllowedStates(type, workItem.state) : type.states).map(
    ({ name }) => name,
  );
  // The service itself fills the other required system fields, such as the area's id.
  const requiredNames = typeFields
    .filter(({ referenceName, isRequired }) => isRequired && !referenceName.startsWith('System.'))
    .map(({ referenceName }) => referenceName);
  const names = new Set([
    FIELD.title,
    type.descriptionField,
    ...(workItem?.fields[FIELD.description] ? [FIELD.description] : []),
    ...PLANNING_FIELDS,
    ...requiredNames,
    ...ESTIMATE_FIELDS,
    FIELD.tags,
    FIELD.acceptanceCriteria,
    ...extraNames,
  ]);

  return [...names]
    .flatMap(name => typeFields.find(({ referenceName }) => referenceName === name) ?? [])
    .map(field => {
      const definition = definitions.find(
        ({ referenceName }) => referenceName === field.referenceName,
      );
      const allowedValues = field.referenceName === FIELD.state ? stateNames : field.allowedValues;
      return { ...field, dataType: definition?.dataType ?? 'string', allowedValues };
    });
}
