import type { QueryState } from '../api';
import { useDisclosure } from '../hooks';
import { Chip } from './Chip';
import type { IconSource } from './Icon';
import { OptionSheet, type Option } from './OptionSheet';

interface SelectChipProps<Value extends string | number | null> {
  /** Names the filter. It is the sheet's title, and the chip's label while `value` is null. */
  title: string;
  icon?: IconSource;
  options: Option<Value>[] | undefined;
  query?: QueryState;
  value: Value;
  /** The chip's label while `options` does not contain `value`. Defaults to `title`. */
  fallbackLabel?: string;
  /** Defaults to `value !== null`. */
  isActive?: boolean;
  onChange: (value: Value) => void;
}

/** A chip that opens an `OptionSheet`. */
export function SelectChip<Value extends string | number | null>(props: SelectChipProps<Value>) {
  const { title, icon, options, query, value, fallbackLabel, isActive, onChange } = props;
  const sheet = useDisclosure();
  const optionLabel = options?.find(option => option.value === value)?.label;
  const valueLabel = value === null ? undefined : (optionLabel ?? fallbackLabel);

  return (
    <>
      <Chip
        label={valueLabel ?? title}
        accessibilityLabel={valueLabel ? `${title}: ${valueLabel}` : title}
        icon={icon}
        isActive={isActive ?? value !== null}
        opensSheet
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={title}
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
