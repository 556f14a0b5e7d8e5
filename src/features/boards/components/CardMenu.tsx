import laneIcon from '@iconify-icons/material-symbols/table-rows-outline-rounded';
import columnIcon from '@iconify-icons/material-symbols/view-column-outline-rounded';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../shared/ui';
import {
  PlanningMenu,
  type PlanningMenuState,
  type SaveFields,
  type SheetAction,
  type TeamSettings,
} from '../../sprints';
import type { WorkItem } from '../../workItems';
import { useBoardLabels } from '../hooks/useBoardLabels';
import { findColumn, findLane, type Board, type CardMove } from '../model/board';

interface CardMenuProps {
  team: TeamSettings;
  board: Board;
  menu: PlanningMenuState;
  onMove: (card: WorkItem, move: CardMove) => void;
  onSave: SaveFields;
}

export function CardMenu({ team, board, menu, onMove, onSave }: CardMenuProps) {
  const { t } = useTranslation('boards');
  const { getColumnLabel, getLaneLabel } = useBoardLabels();
  const card = menu.workItem;
  const currentColumn = findColumn(card, board);
  const currentLane = findLane(card, board);

  function handleSelectColumn(columnIndex: number) {
    const column = board.columns[columnIndex];
    if (column && column !== currentColumn) {
      onMove(card, { column });
    }
  }

  function handleSelectLane(laneIndex: number) {
    const lane = board.lanes[laneIndex];
    if (currentColumn && lane !== currentLane) {
      onMove(card, { column: currentColumn, lane });
    }
  }

  const columnAction: SheetAction = {
    id: 'column',
    label: t('moveToColumn'),
    icon: columnIcon,
    renderSheet: sheetProps => (
      <OptionSheet
        {...sheetProps}
        options={board.columns.map((column, value) => ({ value, label: getColumnLabel(column) }))}
        selectedValue={board.columns.findIndex(column => column === currentColumn)}
        isMutation
        onSelect={handleSelectColumn}
      />
    ),
  };
  const laneAction: SheetAction = {
    id: 'lane',
    label: t('moveToLane'),
    icon: laneIcon,
    renderSheet: sheetProps => (
      <OptionSheet
        {...sheetProps}
        options={board.lanes.map((lane, value) => ({ value, label: getLaneLabel(lane) }))}
        selectedValue={board.lanes.findIndex(lane => lane === currentLane)}
        isMutation
        onSelect={handleSelectLane}
      />
    ),
  };
  const canChangeLane = board.lanes.length > 1 && currentColumn?.hasLanes;

  return (
    <PlanningMenu
      team={team}
      menu={menu}
      extraActions={canChangeLane ? [columnAction, laneAction] : [columnAction]}
      onSave={onSave}
    />
  );
}
