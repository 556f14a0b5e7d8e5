import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme';

/** The row of buttons in a `Screen` footer. */
export function ActionBar({ style, ...props }: ViewProps) {
  return <View style={[styles.bar, style]} {...props} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
