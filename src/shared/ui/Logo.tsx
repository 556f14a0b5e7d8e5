import Svg, { Path, Rect } from 'react-native-svg';
import { lightColors } from '../theme';

/** The same outline as assets/icon.svg. */
const BIRD_PATH =
  'M13 67 52 25a13.5 13.5 0 0 1 22.5 4.5L86 34l-10.5 4.5v3c0 11-6.5 20-16 23.7V80H56V66.3l-6 .7v13h-3.5V67Z' +
  'M65 29.5a2.75 2.75 0 1 0 0 5.5 2.75 2.75 0 0 0 0-5.5Z' +
  'M31 58.5h17a12 12 0 0 0 3.5-22Z';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={23} fill={lightColors.primary} />
      <Path d={BIRD_PATH} fill={lightColors.onPrimary} fillRule="evenodd" />
    </Svg>
  );
}
