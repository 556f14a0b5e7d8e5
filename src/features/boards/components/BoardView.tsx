import boardIcon from '@iconify-icons/material-symbols/view-kanban-outline-rounded';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../../shared/device';
import { ChipRow, EmptyState, QueryView, SelectChip, Toolbar } from '../../../shared/ui';
import { TeamChip, TeamView, type TeamSelection } from '../../sprints';
import { useGetBoardQuery } from '../api/boardsApi';
import { NO_FILTER, type CardFilter } from '../model/columnContent';
import { BoardContent } from './BoardContent';
import { BoardSkeleton } from './BoardSkeleton';
import { FilterChips } from './FilterChips';

/** The selectors and filters, above the selected board. */
export function BoardView({ selection }: { selection: TeamSelection }) {
  const { t } = useTranslation('boards');
  const { teamId = '', settings: team } = selection;
  const [preferredName, setPreferredName] = usePreference<string>(`board/${teamId}`);
  const levels = team?.areas.length ? team.backlogLevels : [];
  const level = levels.find(({ name }) => name === preferredName) ?? levels[0];
  const [filter = NO_FILTER, setFilter] = usePreference<CardFilter>(
    `boardFilter/${teamId}/${level?.name ?? ''}`,
  );
  const boardQuery = useGetBoardQuery(team && level ? { team, level } : skipToken);

  return (
    <>
      <Toolbar>
        <ChipRow>
          <TeamChip selection={selection} />
          {level && (
            <>
              <SelectChip
                title={t('board')}
                options={levels.map(({ name }) => ({ value: name, label: name }))}
                value={level.name}
                isActive={false}
                onChange={setPreferredName}
              />
              <FilterChips
                filter={filter}
                types={level.types}
                cards={boardQuery.currentData?.workItems ?? []}
                onChange={setFilter}
              />
            </>
          )}
        </ChipRow>
      </Toolbar>
      <TeamView selection={selection} skeleton={<BoardSkeleton />}>
        {settings =>
          level ? (
            <QueryView
              query={boardQuery}
              data={boardQuery.currentData}
              skeleton={<BoardSkeleton />}
            >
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
    </>
  );
}
