import chevronIcon from '@iconify-icons/material-symbols/keyboard-arrow-down-rounded';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { defineStyles, MIN_TOUCH_TARGET_DP, radii, spacing } from '../theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_WIDTH_DP = 240;
const MAX_WIDTH_SCALE = 1.3;

interface ChipProps {
  label: string;
  /** Names the filter for a screen reader when `label` shows only its value. */
  accessibilityLabel?: string;
  icon?: IconSource;
  /** Takes the position of `icon`, for an avatar or a state dot. */
  leading?: ReactNode;
  disabled?: boolean;
  isActive?: boolean;
  /** Shows a chevron. */
  opensSheet?: boolean;
  onPress: () => void;
}

export function Chip(props: ChipProps) {
  const { label, accessibilityLabel, icon, isActive = false, opensSheet = false, onPress } = props;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const iconColor = isActive ? 'primary' : 'mutedText';

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isActive}
      disabled={props.disabled}
      style={[styles.target, { maxWidth: MAX_WIDTH_DP * Math.min(fontScale, MAX_WIDTH_SCALE) }]}
      onPress={() => onPress()}
    >
      <View style={[styles.chip, isActive && styles.active, opensSheet && styles.withChevron]}>
        {props.leading}
        {icon && <Icon source={icon} size={16} color={iconColor} />}
        <Text
          variant="label"
          color={isActive ? 'primary' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {opensSheet && <Icon source={chevronIcon} size={18} color={iconColor} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = defineStyles(colors => ({
  target: { minHeight: MIN_TOUCH_TARGET_DP, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  withChevron: { paddingRight: spacing.xs },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
