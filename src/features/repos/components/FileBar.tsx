import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme';
import { Toolbar } from '../../../shared/ui';

/** The line of facts above a file or a diff. */
export function FileBar({ children }: { children: ReactNode }) {
  return (
    <Toolbar>
      <View style={styles.row}>{children}</View>
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
