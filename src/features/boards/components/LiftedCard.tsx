import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  clamp,
  scrollTo,
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { radii } from '../../../shared/theme';
import { useBoardDragContext } from '../hooks/useBoardDrag';
import { CARD_INSET_DP, getEdgeScrollVelocity } from '../model/boardLayout';

const LIFT_SPRING = { duration: 250, dampingRatio: 0.6 };

/** Follows the finger above the columns, and scrolls the board while it is held near an edge. */
export function LiftedCard({ children }: { children: ReactNode }) {
  const { layout, scrollRef, scrollOffset, pointer, cardOrigin } = useBoardDragContext();
  const liftProgress = useSharedValue(0);
  const width = layout.columnWidth - 2 * CARD_INSET_DP;

  useEffect(() => liftProgress.set(withSpring(1, LIFT_SPRING)), [liftProgress]);

  useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const distance = getEdgeScrollVelocity(pointer.get(), layout) * (timeSincePreviousFrame ?? 0);
    if (distance !== 0) {
      scrollOffset.set(clamp(scrollOffset.get() + distance, 0, layout.maxScrollOffset));
      scrollTo(scrollRef, scrollOffset.get(), 0, false);
    }
  });

  const positionStyle = useAnimatedStyle(() => {
    const origin = cardOrigin.get();
    const current = pointer.get();
    return {
      opacity: origin && current ? 1 : 0,
      transform: [
        { translateX: (origin?.x ?? 0) + (current?.translationX ?? 0) },
        { translateY: (origin?.y ?? 0) + (current?.translationY ?? 0) },
        { scale: 1 + 0.03 * liftProgress.get() },
        { rotate: `${2 * liftProgress.get()}deg` },
      ],
    };
  });

  return (
    <Animated.View aria-hidden testID="lifted-card" style={[styles.card, { width }, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: radii.md,
    boxShadow: '0 10px 24px rgba(0, 0, 0, 0.28)',
    pointerEvents: 'none',
  },
});
