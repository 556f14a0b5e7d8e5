import workIcon from '@iconify-icons/material-symbols/assignment-outline-rounded';
import approvalIcon from '@iconify-icons/material-symbols/check-circle-outline-rounded';
import repositoryIcon from '@iconify-icons/material-symbols/code-blocks-outline-rounded';
import pullRequestIcon from '@iconify-icons/material-symbols/graph-1-outline-rounded';
import pipelineIcon from '@iconify-icons/material-symbols/rocket-launch-outline-rounded';
import boardIcon from '@iconify-icons/material-symbols/view-kanban-outline-rounded';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { defineStyles, radii, useTheme } from '../../../shared/theme';
import { Icon, Logo } from '../../../shared/ui';

const WIDTH_DP = 288;
const HEIGHT_DP = 212;
const LOGO_SIZE_DP = 88;
const TILE_SIZE_DP = 46;

/** `x` and `y` are offsets from the center of the logo, in dp. */
const NODES = [
  { icon: workIcon, color: 'warning', x: -109, y: -83 },
  { icon: boardIcon, color: 'primary', x: -121, y: 0 },
  { icon: repositoryIcon, color: 'error', x: -109, y: 83 },
  { icon: pullRequestIcon, color: 'merged', x: 109, y: -83 },
  { icon: pipelineIcon, color: 'primary', x: 121, y: 0 },
  { icon: approvalIcon, color: 'success', x: 109, y: 83 },
] as const;

/** A line that forks from the logo to a tile like a branch in a commit graph, with one commit. */
function Branch({ x, y, color }: (typeof NODES)[number]) {
  const { colors } = useTheme();
  const startX = (Math.sign(x) * LOGO_SIZE_DP) / 2;
  const startY = y / 4;
  const endX = x - (Math.sign(x) * TILE_SIZE_DP) / 2;
  const middleX = (startX + endX) / 2;

  return (
    <G stroke={colors[color]} strokeWidth={1.5}>
      <Path
        d={`M${startX} ${startY}C${endX} ${startY} ${startX} ${y} ${endX} ${y}`}
        fill="none"
        strokeOpacity={0.4}
      />
      <Circle cx={middleX} cy={(startY + y) / 2} r={3.5} fill={colors.background} />
    </G>
  );
}

/** The logo, connected to an icon for each area of the app. */
export function WelcomeIllustration() {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.canvas}>
      <Svg
        width={WIDTH_DP}
        height={HEIGHT_DP}
        viewBox={`${-WIDTH_DP / 2} ${-HEIGHT_DP / 2} ${WIDTH_DP} ${HEIGHT_DP}`}
        style={StyleSheet.absoluteFill}
      >
        {NODES.map((node, index) => (
          <Branch key={index} {...node} />
        ))}
      </Svg>
      {NODES.map(({ icon, color, x, y }, index) => (
        <View
          key={index}
          style={[styles.tile, { transform: [{ translateX: x }, { translateY: y }] }]}
        >
          <Icon source={icon} size={24} color={color} />
        </View>
      ))}
      <Logo size={LOGO_SIZE_DP} />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  canvas: { width: WIDTH_DP, height: HEIGHT_DP, alignItems: 'center', justifyContent: 'center' },
  tile: {
    position: 'absolute',
    width: TILE_SIZE_DP,
    height: TILE_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
