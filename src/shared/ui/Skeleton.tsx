import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { defineStyles, radii, spacing } from '../theme';
import { Divider } from './Divider';
import { Panel } from './Panel';

const PULSE_DURATION_MS = 800;
const TITLE_WIDTHS = ['78%', '56%', '86%', '64%', '72%', '48%', '82%', '60%'] as const;

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses a group of `SkeletonBlock`s, and reads as one "Loading" element. */
export function Skeleton({ style, children }: SkeletonProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({ width = '100%', height = 12, borderRadius }: SkeletonBlockProps) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: borderRadius ?? radii.sm }]} />;
}

interface ListSkeletonProps {
  rowCount?: number;
  /** Set for rows with two lines below the title. */
  hasSecondCaption?: boolean;
}

/** Placeholders in the shape of `ListRow`. */
export function ListSkeleton({ rowCount, hasSecondCaption }: ListSkeletonProps) {
  const styles = useStyles();

  return (
    <Skeleton>
      {TITLE_WIDTHS.slice(0, rowCount).map(titleWidth => (
        <View key={titleWidth}>
          <View style={styles.row}>
            <SkeletonBlock width={34} height={34} borderRadius={radii.md} />
            <View style={styles.lines}>
              <SkeletonBlock width={titleWidth} height={14} />
              <SkeletonBlock width="38%" height={10} />
              {hasSecondCaption && <SkeletonBlock width="52%" height={16} />}
            </View>
          </View>
          <Divider />
        </View>
      ))}
    </Skeleton>
  );
}

function PanelLines({ lineCount }: { lineCount: number }) {
  return (
    <Panel>
      {TITLE_WIDTHS.slice(0, lineCount).map(width => (
        <SkeletonBlock key={width} width={width} height={14} />
      ))}
    </Panel>
  );
}

/** Placeholders in the shape of a `Panel` of text. */
export function PanelSkeleton({ lineCount }: { lineCount: number }) {
  return (
    <Skeleton>
      <PanelLines lineCount={lineCount} />
    </Skeleton>
  );
}

/** Placeholders in the shape of a detail screen: a caption, a title, badges and two panels. */
export function DetailSkeleton() {
  const styles = useStyles();

  return (
    <Skeleton style={styles.detail}>
      <SkeletonBlock width="30%" />
      <SkeletonBlock width="85%" height={22} />
      <SkeletonBlock width="55%" height={22} borderRadius={radii.full} />
      <PanelLines lineCount={4} />
      <PanelLines lineCount={6} />
    </Skeleton>
  );
}

const useStyles = defineStyles(colors => ({
  block: { opacity: 0.6, backgroundColor: colors.outline },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 15,
    backgroundColor: colors.surface,
  },
  lines: { flex: 1, gap: spacing.sm },
  detail: { gap: spacing.lg, padding: spacing.lg },
}));
