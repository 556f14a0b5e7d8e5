import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `highlight` tints the background, as rows do. `opacity` suits a control with its own fill. */
  feedback?: 'opacity' | 'highlight';
  /** Defaults to `disabled`. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, press feedback and a disabled appearance. */
export function Touchable({ feedback = 'opacity', isDimmed, style, ...props }: TouchableProps) {
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        (isDimmed ?? props.disabled) && styles.dimmed,
      ]}
      {...props}
    />
  );
}

const useStyles = defineStyles(colors => ({
  opacity: { opacity: 0.65 },
  highlight: { backgroundColor: colors.surfaceVariant },
  dimmed: { opacity: 0.55 },
}));
