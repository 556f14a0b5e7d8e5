import { StyleSheet, View } from 'react-native';
import { radii, toneColors, useTheme, type Tone } from '../theme';
import { Icon, type IconSource } from './Icon';

interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 34 }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, container } = toneColors[tone];

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[container] }]}>
      <Icon source={icon} color={foreground} size={Math.round(size * 0.58)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
});
