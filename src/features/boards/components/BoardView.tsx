import boardIcon from '@iconify-icons/material-symbols/view-kanban-outline-rounded';
import { useTranslation } from 'react-i18next';
import { useRefetchOnFocus } from '../../../shared/hooks';
import { EmptyState, QueryView } from '../../../shared/ui';
import { TeamView, type TeamSelection } from '../../sprints';
import { useBoardSelection } from '../hooks/useBoardSelection';
import { BoardContent } from './BoardContent';
import { BoardSkeleton } from './BoardSkeleton';

export function BoardView({ selection }: { selection: TeamSelection }) {
  const { t } = useTranslation('boards');
  const { level, filter, boardQuery, setFilter } = useBoardSelection(selection);
  useRefetchOnFocus(boardQuery);

  return (
    <TeamView selection={selection} skeleton={<BoardSkeleton />}>
      {settings =>
        level ? (
          <QueryView query={boardQuery} data={boardQuery.currentData} skeleton={<BoardSkeleton />}>
            {board => (
              <BoardContent
                key={board.fields.column}
                team={settings}
                level={level}
                loadedBoard={board}
                filter={filter}
                onClearFilter={() => setFilter(undefined)}
                onRefresh={() => Promise.all([selection.refetchTeam(), boardQuery.refetch()])}
              />
            )}
          </QueryView>
        ) : (
          <EmptyState icon={boardIcon} message={t('noBoards')} />
        )
      }
    </TeamView>
  );
}
