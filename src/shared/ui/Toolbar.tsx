import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineStyles, spacing } from '../theme';

/** The bar above a list that holds its `SearchField` and `ChipRow`. */
export function Toolbar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.toolbar}>{children}</View>;
}

const useStyles = defineStyles(colors => ({
  toolbar: {
    paddingVertical: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
