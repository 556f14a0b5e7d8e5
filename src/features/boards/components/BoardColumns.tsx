import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedScrollHandler } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { defineStyles } from '../../../shared/theme';
import type { WorkItem } from '../../workItems';
import { BoardDragContext, useBoardDrag } from '../hooks/useBoardDrag';
import { useBoardLayout } from '../hooks/useBoardLayout';
import type { CardMove } from '../model/board';
import { BOARD_PADDING_DP, COLUMN_GAP_DP, isNearViewport } from '../model/boardLayout';
import type { ColumnContent } from '../model/columnContent';
import { CardContent } from './CardContent';
import { CardList } from './CardList';
import { ColumnFrame } from './ColumnFrame';
import { ColumnHeader } from './ColumnHeader';
import { LiftedCard } from './LiftedCard';

interface BoardColumnsProps {
  contents: ColumnContent[];
  effortField?: string;
  onAddCard: () => void;
  onMoveCard: (card: WorkItem, move: CardMove) => void;
  onOpenMenu: (card: WorkItem) => void;
  onRefresh: () => unknown;
}

/** The columns, side by side. Only those near the viewport mount their cards. */
export function BoardColumns({ contents, onAddCard, onMoveCard, ...listProps }: BoardColumnsProps) {
  const styles = useStyles();
  const layout = useBoardLayout(contents.length);
  const { drag, viewportRef, displayedContents } = useBoardDrag(layout, contents, onMoveCard);
  const { scrollRef, scrollOffset, source } = drag;
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);

  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.x));

  useAnimatedReaction(
    () => Math.round(scrollOffset.get() / layout.columnInterval),
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(setFirstVisibleIndex, index);
      }
    },
  );

  return (
    <BoardDragContext value={drag}>
      <View ref={viewportRef} style={styles.viewport}>
        <Animated.ScrollView
          ref={scrollRef}
          testID="board-columns"
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={layout.columnInterval}
          decelerationRate="fast"
          disableIntervalMomentum
          contentContainerStyle={styles.columns}
          onScroll={handleScroll}
        >
          {displayedContents.map((content, index) => (
            <ColumnFrame key={content.column.key} column={content.column} columnIndex={index}>
              <ColumnHeader content={content} onAddCard={index === 0 ? onAddCard : undefined} />
              {(index === source?.columnIndex ||
                isNearViewport(index, firstVisibleIndex, layout)) && (
                <CardList content={content} columnIndex={index} {...listProps} />
              )}
            </ColumnFrame>
          ))}
        </Animated.ScrollView>
        {source && (
          <LiftedCard>
            <CardContent card={source.card} effortField={listProps.effortField} />
          </LiftedCard>
        )}
      </View>
    </BoardDragContext>
  );
}

const useStyles = defineStyles(colors => ({
  viewport: { flex: 1, backgroundColor: colors.surface },
  columns: { gap: COLUMN_GAP_DP, padding: BOARD_PADDING_DP },
}));
