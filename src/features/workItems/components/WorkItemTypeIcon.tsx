import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import { radii, useTheme } from '../../../shared/theme';
import { Icon } from '../../../shared/ui';
import { useWorkItemType } from '../hooks/useWorkItemType';
import { getTypeIcon } from './typeIcons';

const TILE_SIZE_DP = 34;
const TILE_TINT_RATIO = 0.15;
/** Type colors range from pale yellow to near black. Some text color keeps them all legible. */
const TEXT_COLOR_RATIO = 0.25;

interface WorkItemTypeIconProps {
  project: string;
  type: string;
  size?: number;
  /** `tile` adds the tinted square that leads a list row. */
  variant?: 'plain' | 'tile';
}

function mixColors(baseColor: string, addedColor: string, ratio: number): string {
  return interpolateColor(ratio, [0, 1], [baseColor, addedColor], 'RGB', { gamma: 1 });
}

export function WorkItemTypeIcon({ project, type, size, variant }: WorkItemTypeIconProps) {
  const { colors } = useTheme();
  const workItemType = useWorkItemType(project, type);
  const typeColor = workItemType?.color ?? colors.mutedText;
  const fill = mixColors(typeColor, colors.text, TEXT_COLOR_RATIO);
  const icon = <Icon source={getTypeIcon(workItemType?.iconId)} size={size} fill={fill} />;

  if (variant !== 'tile') {
    return icon;
  }
  const backgroundColor = mixColors(colors.surface, typeColor, TILE_TINT_RATIO);
  return <View style={[styles.tile, { backgroundColor }]}>{icon}</View>;
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE_DP,
    height: TILE_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
