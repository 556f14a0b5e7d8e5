import { useRef } from 'react';
import type { View } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsOffline } from '../../../shared/device';
import { getCardLeft, getTargetIndex } from '../model/boardLayout';
import { useBoardDragContext, type DragSource } from './useBoardDrag';

const LONG_PRESS_MS = 300;

/** Returns the gesture that drags a card. A finger that moves before the long press scrolls. */
export function useCardGesture(source: DragSource) {
  const { columnIndex } = source;
  const { layout, scrollOffset, pointer, startDrag, endDrag } = useBoardDragContext();
  const isOffline = useIsOffline();
  const cardRef = useRef<View>(null);

  const handleStart = () => startDrag(source, cardRef.current);
  const handleEnd = (targetIndex: number) => endDrag(source, targetIndex);

  const gesture = usePanGesture({
    testID: `card-drag-${source.card.id}`,
    enabled: !isOffline,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: ({ x }) => {
      'worklet';
      const originX = getCardLeft(columnIndex, layout) + x - scrollOffset.get();
      pointer.set({ originX, translationX: 0, translationY: 0 });
      scheduleOnRN(handleStart);
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      const current = pointer.get();
      pointer.set(current && { originX: current.originX, translationX, translationY });
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      const targetIndex = getTargetIndex(pointer.get(), scrollOffset.get(), layout);
      pointer.set(null);
      scheduleOnRN(handleEnd, canceled || targetIndex === null ? columnIndex : targetIndex);
    },
  });

  return { gesture, cardRef };
}
