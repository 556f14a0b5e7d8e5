import sprintIcon from '@iconify-icons/material-symbols/date-range-outline-rounded';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { ListSectionHeader, ListSkeleton, QueryList } from '../../../shared/ui';
import { groupBy } from '../../../shared/utils/groupBy';
import { useListTeamIterationsQuery } from '../api/sprintsApi';
import type { TeamSelection } from '../hooks/useTeamSelection';
import type { Iteration, TimeFrame } from '../model/sprint';
import type { TeamSettings } from '../model/team';
import { CurrentSprintCard } from './CurrentSprintCard';
import { SprintRow } from './SprintRow';
import { TeamView } from './TeamView';

/** A time frame is the heading above its iterations. */
type Row = Iteration | TimeFrame;

function buildRows(iterations: Iteration[]): Row[] {
  return [...groupBy(iterations, iteration => iteration.timeFrame)].flatMap(
    ([timeFrame, group]): Row[] => (timeFrame === 'current' ? group : [timeFrame, ...group]),
  );
}

export function SprintList({ selection }: { selection: TeamSelection }) {
  const { t } = useTranslation('sprints');
  const { project, teamId } = selection;
  const iterationsQuery = useListTeamIterationsQuery(teamId ? { project, teamId } : skipToken);
  const rows = iterationsQuery.currentData && buildRows(iterationsQuery.currentData);

  function renderRow(row: Row, team: TeamSettings) {
    if (typeof row === 'string') {
      return <ListSectionHeader title={t(`timeFrames.${row}`)} />;
    }
    const RowComponent = row.timeFrame === 'current' ? CurrentSprintCard : SprintRow;
    return <RowComponent sprint={{ team, iteration: row }} />;
  }

  return (
    <TeamView selection={selection} skeleton={<ListSkeleton />}>
      {team => (
        <QueryList
          query={iterationsQuery}
          items={rows}
          getKey={row => (typeof row === 'string' ? row : row.id)}
          getItemType={row => (typeof row === 'string' ? 'heading' : row.timeFrame)}
          empty={{ icon: sprintIcon, message: t('noSprints'), description: t('noSprintsAdvice') }}
          onRefresh={() => Promise.all([selection.refetchTeam(), iterationsQuery.refetch()])}
          renderItem={({ item }) => renderRow(item, team)}
        />
      )}
    </TeamView>
  );
}
