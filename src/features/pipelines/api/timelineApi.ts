import { apiPath, createQueryFn, type HttpClient } from '../../../shared/api';
import { assembleTimeline, type TimelineRecord } from '../model/assembleTimeline';
import type { TimelineNode, TimelineReference } from '../model/timeline';
import { provideRunTag, taggedApi } from './tags';

async function fetchTimeline(
  client: HttpClient,
  { project, runId, timelineId }: TimelineReference,
): Promise<TimelineNode[]> {
  const path = timelineId
    ? apiPath`/${project}/_apis/build/builds/${runId}/timeline/${timelineId}`
    : apiPath`/${project}/_apis/build/builds/${runId}/timeline`;
  // A run that never started answers 204 with no body.
  const timeline = await client.get<{ records: TimelineRecord[] } | undefined>(path);
  return timeline ? assembleTimeline(timeline.records) : [];
}

export const { useGetRunTimelineQuery } = taggedApi.injectEndpoints({
  endpoints: build => ({
    getRunTimeline: build.query<TimelineNode[], TimelineReference>({
      queryFn: createQueryFn(fetchTimeline),
      providesTags: provideRunTag,
    }),
  }),
});
