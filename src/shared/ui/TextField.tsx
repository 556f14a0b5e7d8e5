import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { FormField } from './FormField';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
}

export function TextField({ label, hint, error, trailing, style, ...props }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FormField label={label} hint={hint} error={error} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {trailing}
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: spacing.md },
  multiline: {
    minHeight: 104,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
