import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineStyles, spacing } from '../../../shared/theme';

/** The line of facts above a file or a diff. */
export function FileBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.bar}>{children}</View>;
}

const useStyles = defineStyles(colors => ({
  bar: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
