import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { defineStyles, radii, type Colors } from '../../../shared/theme';

interface ThemePreviewProps {
  leftColors: Colors;
  rightColors: Colors;
}

/** Draws the half of a 100 by 60 miniature list that starts at `x`. */
function PreviewHalf({ x, colors }: { x: number; colors: Colors }) {
  const styles = useStyles();

  return (
    <View style={[styles.half, { backgroundColor: colors.background }]}>
      <Svg width="100%" height="100%" viewBox={`${x} 0 50 60`} preserveAspectRatio="none">
        <Rect
          x={9}
          y={9}
          width={82}
          height={42}
          rx={5}
          fill={colors.surface}
          stroke={colors.outline}
        />
        <Circle cx={21} cy={22} r={4.5} fill={colors.primary} />
        <Rect x={30} y={20} width={50} height={4} rx={2} fill={colors.mutedText} />
        <Circle cx={21} cy={38} r={4.5} fill={colors.success} />
        <Rect x={30} y={36} width={36} height={4} rx={2} fill={colors.outline} />
      </Svg>
    </View>
  );
}

export function ThemePreview({ leftColors, rightColors }: ThemePreviewProps) {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.frame}>
      <PreviewHalf x={0} colors={leftColors} />
      <PreviewHalf x={50} colors={rightColors} />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  frame: {
    aspectRatio: 100 / 60,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  half: { flex: 1 },
}));
