import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { defineStyles, typography } from '../theme';
import { CodeLayoutContext, type CodeLayout } from './CodeLayoutContext';

/** JetBrains Mono advances 0.6 em. Android needs more: it rounds font sizes up to whole pixels. */
const CHARACTER_WIDTH_EM = 0.625;
const MIN_GUTTER_DIGIT_COUNT = 2;

export interface CodeSurfaceProps {
  /** Sizes the gutter. */
  maxLineNumber: number;
  /** When false, long lines scroll sideways. */
  isWrapped: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dark background of `CodeLine`s. Use it directly only for a few lines. */
export function CodeSurface({ maxLineNumber, isWrapped, style, children }: CodeSurfaceProps) {
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [viewportWidth, setViewportWidth] = useState(windowWidth);
  // Grows with the lines that have been rendered, so that opening needs no pass over all rows.
  const [maxLineWidth, setMaxLineWidth] = useState(0);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollX.set(event.contentOffset.x));
  const contentWidth = isWrapped ? viewportWidth : Math.max(viewportWidth, maxLineWidth);

  const layout: CodeLayout = {
    isWrapped,
    characterWidth: typography.code.fontSize * fontScale * CHARACTER_WIDTH_EM,
    gutterDigitCount: Math.max(String(maxLineNumber).length, MIN_GUTTER_DIGIT_COUNT),
    viewportWidth,
    scrollX,
    reportLineWidth: width => {
      if (width > maxLineWidth) {
        setMaxLineWidth(currentWidth => Math.max(currentWidth, width));
      }
    },
  };

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      directionalLockEnabled
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      style={[styles.surface, style]}
      onScroll={handleScroll}
      // A screen that is covered by another one can report a width of 0.
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width || viewportWidth)}
    >
      <View style={{ width: contentWidth }}>
        <CodeLayoutContext value={layout}>{children}</CodeLayoutContext>
      </View>
    </Animated.ScrollView>
  );
}

const useStyles = defineStyles(colors => ({
  surface: { flexGrow: 0, backgroundColor: colors.codeBackground },
}));
