import type { Ref } from 'react';
import { StyleSheet, type ScrollView, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { spacing } from '../theme';
import { useBottomInset } from './bottomInset';

/** Keeps the hint or error below the focused input above the keyboard too. */
const KEYBOARD_CLEARANCE_DP = 64;

interface FormContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The padded body of a form. It scrolls the caret into view, which iOS does not do by itself. */
export function FormContent({ ref, contentContainerStyle, ...props }: FormContentProps) {
  const paddingBottom = spacing.lg + useBottomInset();

  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={KEYBOARD_CLEARANCE_DP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
