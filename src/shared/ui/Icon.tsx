import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../theme';

/** The default export of an `@iconify-icons/material-symbols/<name>` module. */
export interface IconSource {
  body: string;
}

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  /** A literal color from the service, such as a work item type's. It overrides `color`. */
  fill?: string;
}

function getPathData({ body }: IconSource): string[] {
  return Array.from(body.matchAll(/ d="([^"]+)"/g), ([, pathData = '']) => pathData);
}

export function Icon({ source, size = 20, color = 'mutedText', fill }: IconProps) {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={styles.icon} aria-hidden>
      {getPathData(source).map(pathData => (
        <Path key={pathData} d={pathData} fill={fill ?? colors[color]} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
