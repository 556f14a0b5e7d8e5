import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useCodeLayout } from './CodeLayoutContext';

/** A row that is not code. It keeps the viewport's width and does not scroll sideways. */
export function ViewportRow({ children }: { children: ReactNode }) {
  const { viewportWidth, scrollX } = useCodeLayout();
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));

  return (
    <Animated.View style={[{ width: viewportWidth }, positionStyle]}>{children}</Animated.View>
  );
}
