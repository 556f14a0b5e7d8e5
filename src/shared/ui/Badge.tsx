import { StyleSheet, View } from 'react-native';
import { radii, spacing, toneColors, useTheme, type Tone } from '../theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

/** A pill that sizes to its label inside a row. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, container } = toneColors[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon && <Icon source={icon} size={14} color={foreground} />}
      <Text variant="caption" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
