import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../../shared/hooks';
import { FIELD, HOUR_FIELDS } from '../../model/fieldNames';
import { formatPath } from '../../model/paths';
import type { FieldDefinition } from '../../model/process';
import type { FieldValue } from '../../model/workItem';

export function useFieldFormatter() {
  const { t } = useTranslation('workItemDetail');
  const { formatDate } = useFormatters();

  return function formatFieldValue(value: FieldValue, field: FieldDefinition): string {
    const { referenceName, dataType } = field;
    if (typeof value === 'object') {
      return value.displayName;
    }
    if (typeof value === 'boolean') {
      return value ? t('fields.yes') : t('fields.no');
    }
    if (HOUR_FIELDS.includes(referenceName)) {
      return t('fields.hours', { hours: value });
    }
    if (referenceName === FIELD.tags) {
      return String(value).replace(/;\s*/g, ', ');
    }
    if (dataType === 'dateTime') {
      return formatDate(value);
    }
    return dataType === 'treePath' ? formatPath(String(value)) : String(value);
  };
}
