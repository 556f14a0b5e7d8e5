import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../../shared/hooks';
import { formatPath } from '../../model/paths';
import type { FieldDataType } from '../../model/process';
import type { FieldValue } from '../../model/workItem';

export function useFieldFormatter() {
  const { t } = useTranslation('workItemDetail');
  const { formatDate } = useFormatters();

  return function formatFieldValue(value: FieldValue, dataType: FieldDataType): string {
    if (typeof value === 'object') {
      return value.displayName;
    }
    if (typeof value === 'boolean') {
      return value ? t('fields.yes') : t('fields.no');
    }
    if (dataType === 'dateTime') {
      return formatDate(value);
    }
    return dataType === 'treePath' ? formatPath(String(value)) : String(value);
  };
}
