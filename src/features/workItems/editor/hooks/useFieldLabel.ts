import { useTranslation } from 'react-i18next';
import { FIELD, STANDARD_FIELDS } from '../../model/fieldNames';
import type { EditorField } from '../model/form';

/** Returns the app's label for a common field, and the process's name for any other. */
export function useFieldLabel({ referenceName, name }: EditorField): string {
  const { t } = useTranslation('workItems');
  const [key] = STANDARD_FIELDS.find(([candidate]) => FIELD[candidate] === referenceName) ?? [];
  return key ? t(`fields.${key}`) : name;
}
