import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, MIN_TOUCH_TARGET_DP, radii, spacing, useTheme } from '../theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  text: 'primary',
  destructive: 'onPrimary',
} as const;

export interface ButtonProps {
  label: string;
  /** A second, smaller line, such as the reason why the button is disabled. */
  caption?: string;
  icon?: IconSource;
  variant?: keyof typeof LABEL_COLORS;
  isPending?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  label,
  caption,
  icon,
  variant = 'primary',
  isPending = false,
  disabled = false,
  style,
  onPress,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = disabled ? 'mutedText' : LABEL_COLORS[variant];
  const disabledStyle = disabled && variant !== 'text' && styles.disabled;

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={caption}
      aria-busy={isPending}
      disabled={disabled || isPending}
      isDimmed={isPending}
      style={[styles.button, styles[variant], disabledStyle, style]}
      onPress={() => onPress()}
    >
      {isPending && <ActivityIndicator size="small" color={colors[color]} />}
      {icon && !isPending && <Icon source={icon} size={18} color={color} />}
      <View style={styles.labels}>
        <Text variant="button" color={color} style={styles.label}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" color={color} style={styles.label}>
            {caption}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  button: {
    minHeight: MIN_TOUCH_TARGET_DP,
    minWidth: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.outline },
  text: { paddingHorizontal: spacing.md },
  destructive: { backgroundColor: colors.error },
  disabled: { backgroundColor: colors.surfaceVariant, borderColor: colors.outline },
  labels: { flexShrink: 1 },
  label: { textAlign: 'center' },
}));
