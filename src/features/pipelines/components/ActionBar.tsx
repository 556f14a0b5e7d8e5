import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme';
import { MutationButton } from '../../../shared/ui';

type BarAction = ComponentProps<typeof MutationButton>;

/** The buttons in a screen's footer. */
export function ActionBar({ actions }: { actions: BarAction[] }) {
  return (
    <View style={styles.bar}>
      {actions.map(action => (
        <MutationButton key={action.label} {...action} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  button: { flexGrow: 1, flexShrink: 1 },
});
