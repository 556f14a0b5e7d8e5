import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, radii, spacing } from '../theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FormFieldProps {
  label: string;
  hint?: string;
  error?: string;
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, frame and message that every form control shares. */
export function FormField({ label, hint, error, isFocused, children }: FormFieldProps) {
  const styles = useStyles();
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        {children}
      </View>
      {message ? (
        <Text variant="bodySmall" color={error ? 'error' : 'mutedText'}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
