import { skipToken } from '@reduxjs/toolkit/query/react';
import { usePreference } from '../../../shared/device';
import type { TeamSelection } from '../../sprints';
import { useGetBoardQuery } from '../api/boardsApi';
import { NO_FILTER, type CardFilter } from '../model/columnContent';

/** Returns the team's remembered board, or its first one if that is gone, with its filter. */
export function useBoardSelection({ teamId = '', settings: team }: TeamSelection) {
  const [preferredName, setBoardName] = usePreference<string>(`board/${teamId}`);
  const levels = team?.areas.length ? team.backlogLevels : [];
  const level = levels.find(({ name }) => name === preferredName) ?? levels[0];
  const [filter = NO_FILTER, setFilter] = usePreference<CardFilter>(
    `boardFilter/${teamId}/${level?.name ?? ''}`,
  );
  const boardQuery = useGetBoardQuery(team && level ? { team, level } : skipToken);

  return { levels, level, filter, boardQuery, setBoardName, setFilter };
}
