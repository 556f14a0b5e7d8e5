import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../../../shared/api';
import { useDisclosure } from '../../../../shared/hooks';
import { OptionSheet, SelectField, type Option } from '../../../../shared/ui';

interface ChoiceControlProps {
  label: string;
  value: string;
  /** Defaults to the label of the selected option, and then to `value`. */
  valueLabel?: string;
  error?: string;
  /** Undefined while `query` loads. */
  options: Option<string>[] | undefined;
  query?: QueryState;
  onChange: (value: string) => void;
}

export function ChoiceControl(props: ChoiceControlProps) {
  const { label, value, valueLabel, error, options, query, onChange } = props;
  const { t } = useTranslation('workItems');
  const sheet = useDisclosure();
  const selectedOption = options?.find(option => option.value === value);

  return (
    <>
      <SelectField
        label={label}
        value={valueLabel ?? selectedOption?.label ?? value}
        placeholder={t('editor.choose')}
        leading={selectedOption?.leading}
        error={error}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={label}
          options={options}
          query={query}
          selectedValue={value}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
