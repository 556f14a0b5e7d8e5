import { useTranslation } from 'react-i18next';
import { PROCESS_QUERY_OPTIONS, useListFieldDefinitionsQuery } from '../../api/processApi';
import { FIELD } from '../../model/fieldNames';
import type { FieldDefinition } from '../../model/process';

/** In display order. These have translated names, and show before the project's fields load. */
const STANDARD_FIELDS = [
  ['title', 'string'],
  ['state', 'string'],
  ['assignedTo', 'identity'],
  ['iterationPath', 'treePath'],
  ['areaPath', 'treePath'],
  ['priority', 'integer'],
  ['tags', 'string'],
  ['description', 'html'],
  ['reproSteps', 'html'],
  ['acceptanceCriteria', 'html'],
] as const;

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
