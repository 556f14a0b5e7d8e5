import filterIcon from '@iconify-icons/material-symbols/filter-alt-off-outline-rounded';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { EmptyState, showToast } from '../../../shared/ui';
import { usePlanningMenu, useWorkItemSaves } from '../../sprints';
import type { WorkItem } from '../../workItems';
import type { BoardRequest } from '../api/boardRequests';
import { useBoardLabels } from '../hooks/useBoardLabels';
import { useCardMoves } from '../hooks/useCardMoves';
import type { Board, CardMove } from '../model/board';
import { buildColumnContents, type CardFilter } from '../model/columnContent';
import { BoardColumns } from './BoardColumns';
import { CardMenu } from './CardMenu';

interface BoardContentProps extends BoardRequest {
  loadedBoard: Board;
  filter: CardFilter;
  onClearFilter: () => void;
  onRefresh: () => unknown;
}

export function BoardContent(props: BoardContentProps) {
  const { team, level, loadedBoard, filter, onClearFilter, onRefresh } = props;
  const { t } = useTranslation(['boards', 'sprints', 'common']);
  const navigation = useStackNavigation();
  const { getColumnLabel, getLaneLabel } = useBoardLabels();
  const { workItems, saveFields } = useWorkItemSaves(loadedBoard.workItems);
  const { board, moveCard } = useCardMoves({ ...loadedBoard, workItems }, saveFields);
  const { menu, openMenu } = usePlanningMenu(board.workItems);

  const contents = buildColumnContents(board, filter);
  const isFiltered = filter.assigneeId !== null || filter.type !== null;
  const hasNoMatches = isFiltered && contents.every(content => content.visibleCount === 0);

  function handleAddCard() {
    navigation.navigate('WorkItemEditor', {
      project: team.project,
      type: filter.type ?? level.defaultType,
      areaPath: team.defaultAreaPath,
      iterationPath: team.defaultIterationPath,
    });
  }

  /** The target of a move from the menu is usually off screen, so a toast confirms it. */
  function handleMenuMove(card: WorkItem, move: CardMove) {
    const name = move.lane ? getLaneLabel(move.lane) : getColumnLabel(move.column);
    const message = t('sprints:actions.moved', { id: card.id, name });
    moveCard(card, move, () => showToast({ message }));
  }

  return (
    <>
      {hasNoMatches ? (
        <EmptyState
          icon={filterIcon}
          message={t('filter.noMatches')}
          action={{ label: t('common:clearFilters'), onPress: onClearFilter }}
        />
      ) : (
        <BoardColumns
          contents={contents}
          effortField={team.effortField}
          onAddCard={handleAddCard}
          onMoveCard={moveCard}
          onOpenMenu={openMenu}
          onRefresh={onRefresh}
        />
      )}
      {menu && (
        <CardMenu
          team={team}
          board={board}
          menu={menu}
          onMove={handleMenuMove}
          onSave={saveFields}
        />
      )}
    </>
  );
}
