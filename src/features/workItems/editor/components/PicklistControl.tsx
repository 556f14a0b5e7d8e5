import { useTranslation } from 'react-i18next';
import type { Option } from '../../../../shared/ui';
import { toStateOption } from '../../components/options';
import { useWorkItemType } from '../../hooks/useWorkItemType';
import { FIELD } from '../../model/fieldNames';
import { ChoiceControl } from './ChoiceControl';
import type { ControlProps } from './controlProps';

/** Edits the state, a boolean, or any other field that has allowed values. */
export function PicklistControl({ form, field, ...props }: ControlProps<string>) {
  const { t } = useTranslation('workItems');
  const states = useWorkItemType(form.project, form.type)?.states ?? [];
  const { referenceName, dataType, allowedValues, isRequired, defaultValue } = field;

  function getOptions(): Option<string>[] {
    if (referenceName === FIELD.state) {
      return states.filter(({ name }) => allowedValues.includes(name)).map(toStateOption);
    }
    if (dataType === 'boolean') {
      return [
        { value: 'true', label: t('editor.yes') },
        { value: 'false', label: t('editor.no') },
      ];
    }
    const options = allowedValues.map(value => ({ value, label: value }));
    // The service refills an emptied field that has a default.
    const canBeEmpty = !isRequired && defaultValue === undefined;
    return canBeEmpty ? [{ value: '', label: t('editor.none') }, ...options] : options;
  }

  return <ChoiceControl {...props} options={getOptions()} />;
}
