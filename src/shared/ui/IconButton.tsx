import { defineStyles, MIN_TOUCH_TARGET_DP, radii, type ColorName } from '../theme';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  /** The name that a screen reader announces. */
  label: string;
  color?: ColorName;
  /** Makes the button a toggle. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  isSelected,
  disabled,
  onPress,
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      style={[styles.button, isSelected && styles.selected]}
      onPress={() => onPress()}
    >
      <Icon source={icon} size={22} color={isSelected ? 'primary' : color} />
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  button: {
    width: MIN_TOUCH_TARGET_DP,
    height: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.primaryContainer },
}));
