import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET_DP, radii, type ColorName } from '../theme';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  /** The name that a screen reader announces. */
  label: string;
  color?: ColorName;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, color = 'text', disabled, onPress }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={styles.button}
      onPress={() => onPress()}
    >
      <Icon source={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET_DP,
    height: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
