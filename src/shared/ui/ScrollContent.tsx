import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../theme';
import { useBottomInset } from './bottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Enables pull-to-refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
}

/** The padded, scrolling body of a detail screen or a form. */
export function ScrollContent({ onRefresh, contentContainerStyle, ...props }: ScrollContentProps) {
  const paddingBottom = spacing.lg + useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
