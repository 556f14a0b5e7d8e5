import type { Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';
import { defineStyles, MIN_TOUCH_TARGET_DP, typography, useTheme } from '../theme';

export interface TextInputProps extends NativeProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no frame. It fills the row that contains it. */
export function TextInput({ style, ...props }: TextInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();

  return (
    <NativeTextInput
      placeholderTextColor={colors.mutedText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = defineStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET_DP,
    padding: 0,
    // No `lineHeight`: on iOS it shifts the text of a single-line input downward.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
