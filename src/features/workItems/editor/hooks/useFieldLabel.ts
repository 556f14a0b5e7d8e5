import { useTranslation } from 'react-i18next';
import { FIELD } from '../../model/fieldNames';
import type { EditorField } from '../model/form';

const TRANSLATED_FIELD_KEYS = [
  'title',
  'description',
  'reproSteps',
  'acceptanceCriteria',
  'state',
  'assignedTo',
  'iterationPath',
  'areaPath',
  'priority',
  'tags',
] as const;

/** Returns the app's label for a common field, and the process's name for any other. */
export function useFieldLabel({ referenceName, name }: EditorField): string {
  const { t } = useTranslation('workItems');
  const key = TRANSLATED_FIELD_KEYS.find(candidate => FIELD[candidate] === referenceName);
  return key ? t(`fields.${key}`) : name;
}
