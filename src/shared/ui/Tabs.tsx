import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { defineStyles, MIN_TOUCH_TARGET_DP, spacing } from '../theme';
import { Badge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Shared equally, so that a count arriving in a short tab does not move the others. */
const MIN_BAR_WIDTH_DP = 270;
const UNDERLINE_TIMING = { duration: 180 };

interface TabsProps<Value extends string> {
  tabs: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

function Underline({ layout: { x, width } }: { layout: LayoutRectangle }) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    width: withTiming(width, UNDERLINE_TIMING),
    transform: [{ translateX: withTiming(x, UNDERLINE_TIMING) }],
  }));

  return <Animated.View style={[styles.underline, positionStyle]} />;
}

export function Tabs<Value extends string>({ tabs, value, onChange }: TabsProps<Value>) {
  const styles = useStyles();
  const [layouts, setLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const scrollRef = useRef<ScrollView>(null);
  const selectedLayout = layouts[value];
  const selectedX = selectedLayout?.x;

  // With large text the tabs overflow, and the selected one must stay in view.
  useEffect(() => {
    if (selectedX !== undefined) {
      scrollRef.current?.scrollTo({ x: Math.max(0, selectedX - MIN_TOUCH_TARGET_DP) });
    }
  }, [selectedX]);

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {tabs.map(tab => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-label={tab.label}
          aria-valuetext={tab.count?.toString()}
          aria-selected={tab.value === value}
          feedback="highlight"
          style={[styles.tab, { minWidth: MIN_BAR_WIDTH_DP / tabs.length }]}
          onLayout={({ nativeEvent: { layout } }) =>
            setLayouts(current => ({ ...current, [tab.value]: layout }))
          }
          onPress={() => onChange(tab.value)}
        >
          <Text variant="button" color={tab.value === value ? 'primary' : 'mutedText'}>
            {tab.label}
          </Text>
          {tab.count ? (
            <Badge label={String(tab.count)} tone={tab.value === value ? 'primary' : 'neutral'} />
          ) : null}
        </Touchable>
      ))}
      {selectedLayout && <Underline layout={selectedLayout} />}
    </ScrollView>
  );
}

const useStyles = defineStyles(colors => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  underline: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    height: 2,
    backgroundColor: colors.primary,
  },
}));
