import { createQueryFn, syncListCache } from '../../../shared/api';
import { WORK_ITEM_LIST_TAG, workItemsApi } from '../../workItems';
import type { DayTotals } from '../model/burndown';
import type { Iteration, Sprint } from '../model/sprint';
import type { SprintCapacity, StandUpHistory } from '../model/standUp';
import type { Team, TeamReference, TeamSettings } from '../model/team';
import { fetchIterations, fetchSprintCapacity, type IterationReference } from './iterationRequests';
import {
  fetchBurndownHistory,
  fetchSprintItems,
  fetchStandUpHistory,
  type BurndownRequest,
  type SprintItems,
  type StandUpRequest,
} from './sprintRequests';
import { fetchTeams, fetchTeamSettings } from './teamRequests';

/** Hook options for the burndown's past days, which never change. */
export const HISTORY_QUERY_OPTIONS = { refetchOnMountOrArgChange: false };

// Work item queries take the team's settings as an argument. They start at once from the cached
// settings, and run again if the fresh settings differ.
export const {
  useListProjectTeamsQuery,
  useGetTeamSettingsQuery,
  useListTeamIterationsQuery,
  useGetSprintItemsQuery,
  useGetSprintCapacityQuery,
  useGetBurndownHistoryQuery,
  useGetStandUpHistoryQuery,
} = workItemsApi.injectEndpoints({
  endpoints: build => ({
    listProjectTeams: build.query<Team[], string>({
      queryFn: createQueryFn(fetchTeams),
      onQueryStarted: syncListCache,
    }),
    getTeamSettings: build.query<TeamSettings, TeamReference>({
      queryFn: createQueryFn(fetchTeamSettings),
      onQueryStarted: syncListCache,
    }),
    listTeamIterations: build.query<Iteration[], TeamReference>({
      queryFn: createQueryFn(fetchIterations),
      onQueryStarted: syncListCache,
    }),
    getSprintItems: build.query<SprintItems, Sprint>({
      queryFn: createQueryFn(fetchSprintItems),
      onQueryStarted: syncListCache,
      providesTags: [WORK_ITEM_LIST_TAG],
    }),
    getSprintCapacity: build.query<SprintCapacity, IterationReference>({
      queryFn: createQueryFn(fetchSprintCapacity),
      onQueryStarted: syncListCache,
    }),
    getBurndownHistory: build.query<DayTotals[], BurndownRequest>({
      queryFn: createQueryFn(fetchBurndownHistory),
      onQueryStarted: syncListCache,
    }),
    getStandUpHistory: build.query<StandUpHistory, StandUpRequest>({
      queryFn: createQueryFn(fetchStandUpHistory),
      onQueryStarted: syncListCache,
    }),
  }),
});
