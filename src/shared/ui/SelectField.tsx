import chevronIcon from '@iconify-icons/material-symbols/keyboard-arrow-down-rounded';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET_DP, spacing } from '../theme';
import { FormField } from './FormField';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string | undefined;
  placeholder?: string;
  error?: string;
  leading?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

/** A form field whose value is chosen in a sheet. */
export function SelectField(props: SelectFieldProps) {
  const { label, value, placeholder, error, leading, disabled, onPress } = props;

  return (
    <FormField label={label} error={error}>
      <Touchable
        aria-label={label}
        aria-valuetext={value || placeholder}
        feedback="highlight"
        disabled={disabled}
        style={styles.control}
        onPress={() => onPress()}
      >
        {leading}
        <Text color={value ? 'text' : 'mutedText'} numberOfLines={1} style={styles.value}>
          {value || placeholder}
        </Text>
        <Icon source={chevronIcon} />
      </Touchable>
    </FormField>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  value: { flex: 1 },
});
