import { useTranslation } from 'react-i18next';
import { PROCESS_QUERY_OPTIONS, useListFieldDefinitionsQuery } from '../../api/processApi';
import { FIELD, STANDARD_FIELDS } from '../../model/fieldNames';
import type { FieldDefinition } from '../../model/process';

/** The standard fields come first, and are known before the project's fields have loaded. */
export function useFieldDefinitions(project: string): FieldDefinition[] {
  const { t } = useTranslation('workItems');
  const { currentData: projectFields = [] } = useListFieldDefinitionsQuery(
    project,
    PROCESS_QUERY_OPTIONS,
  );
  const standardFields = STANDARD_FIELDS.map(([key, dataType]) => ({
    referenceName: FIELD[key],
    name: t(`fields.${key}`),
    dataType,
  }));
  const standardNames = new Set<string>(standardFields.map(field => field.referenceName));
  return [
    ...standardFields,
    ...projectFields.filter(field => !standardNames.has(field.referenceName)),
  ];
}
