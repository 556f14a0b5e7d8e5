import addIcon from '@iconify-icons/material-symbols/add-rounded';
import { defineStyles, radii, spacing } from '../theme';
import { useBottomInset } from './bottomInset';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE_DP = 56;

/** The bottom padding that keeps the end of a list clear of the button. */
export const FLOATING_BUTTON_CLEARANCE_DP = BUTTON_SIZE_DP + 2 * spacing.lg;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: FloatingButtonProps) {
  const styles = useStyles();
  const bottom = spacing.lg + useBottomInset();

  return (
    <Touchable aria-label={label} style={[styles.button, { bottom }]} onPress={() => onPress()}>
      <Icon source={addIcon} size={30} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: BUTTON_SIZE_DP,
    height: BUTTON_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
}));
