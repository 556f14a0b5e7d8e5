import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { defineStyles, radii } from '../theme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL_DP = 18;

interface SwitchRowProps {
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because the switch alone is smaller than a touch target. */
export function SwitchRow({ label, caption, value, onChange }: SwitchRowProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL_DP : 0, { duration: 150 }) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-label={label}
      accessibilityHint={caption}
      aria-checked={value}
      title={label}
      titleVariant="body"
      caption={caption}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbPosition]} />
        </View>
      }
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = defineStyles(colors => ({
  track: { width: 44, padding: 3, borderRadius: radii.full, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: radii.full, backgroundColor: colors.mutedText },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
