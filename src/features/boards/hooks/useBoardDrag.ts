import { useRef, useState } from 'react';
import type { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { createRequiredContext } from '../../../shared/utils/createRequiredContext';
import type { WorkItem } from '../../workItems';
import type { CardMove } from '../model/board';
import type { BoardLayout, DragPointer } from '../model/boardLayout';
import type { ColumnContent } from '../model/columnContent';

export interface DragSource {
  card: WorkItem;
  columnIndex: number;
}

export interface BoardDrag {
  layout: BoardLayout;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  /** These two are null while no card is dragged. */
  pointer: SharedValue<DragPointer | null>;
  /** The top left corner of the card when it was lifted, relative to the board's viewport. */
  cardOrigin: SharedValue<{ x: number; y: number } | null>;
  source?: DragSource;
  startDrag: (source: DragSource, cardView: View | null) => void;
  endDrag: (source: DragSource, targetIndex: number) => void;
}

export const [BoardDragContext, useBoardDragContext] =
  createRequiredContext<BoardDrag>('BoardDragContext');

/** Holds the state that the cards, the columns and the lifted card share during a drag. */
export function useBoardDrag(
  layout: BoardLayout,
  contents: ColumnContent[],
  onMoveCard: (card: WorkItem, move: CardMove) => void,
) {
  const viewportRef = useRef<View>(null);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const pointer = useSharedValue<DragPointer | null>(null);
  const cardOrigin = useSharedValue<{ x: number; y: number } | null>(null);
  const [activeDrag, setActiveDrag] = useState<{ source: DragSource; contents: ColumnContent[] }>();

  function startDrag(source: DragSource, cardView: View | null) {
    setActiveDrag({ source, contents });
    viewportRef.current?.measureInWindow((viewportX, viewportY) =>
      cardView?.measureInWindow((x, y) => cardOrigin.set({ x: x - viewportX, y: y - viewportY })),
    );
  }

  function endDrag({ card, columnIndex }: DragSource, targetIndex: number) {
    const column = contents[targetIndex]?.column;
    setActiveDrag(undefined);
    cardOrigin.set(null);
    scrollRef.current?.scrollTo({
      x: Math.min(targetIndex * layout.columnInterval, layout.maxScrollOffset),
    });
    if (column && targetIndex !== columnIndex) {
      onMoveCard(card, { column });
    }
  }

  const drag: BoardDrag = {
    layout,
    scrollRef,
    scrollOffset,
    pointer,
    cardOrigin,
    source: activeDrag?.source,
    startDrag,
    endDrag,
  };
  // A refresh during the drag must not recycle the row that owns the gesture.
  return { drag, viewportRef, displayedContents: activeDrag?.contents ?? contents };
}
