import { View } from 'react-native';
import { defineStyles, radii, spacing } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { useWorkItemType } from '../hooks/useWorkItemType';
import { findState } from '../model/process';

/** `color` comes from the service. White, the color of a removed state, shows as a ring. */
export function StateDot({ color }: { color: string | undefined }) {
  const styles = useStyles();
  const isRing = color === undefined || color.toLowerCase() === '#ffffff';
  return <View style={[styles.dot, isRing ? styles.ring : { backgroundColor: color }]} />;
}

interface StateLabelProps {
  project: string;
  type: string;
  state: string;
}

export function StateLabel({ project, type, state }: StateLabelProps) {
  const styles = useStyles();
  const color = findState(useWorkItemType(project, type), state)?.color;

  return (
    <View style={styles.label}>
      <StateDot color={color} />
      <Text variant="caption" numberOfLines={1} style={styles.name}>
        {state}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  dot: { width: 9, height: 9, borderRadius: radii.full },
  ring: { borderWidth: 1, borderColor: colors.mutedText },
}));
