import { readCurrentUser, type HttpClient, type OperationContext } from '../../../shared/api';
import { readMyTeams } from '../../people';
import { fetchActivePullRequests } from '../../pullRequests';
import type { SectionContent } from '../model/inboxEntry';
import { getAuthorEntry, getReviewEntry } from '../model/pullRequestEntries';

export async function fetchReviewSection(
  client: HttpClient,
  context: OperationContext,
): Promise<SectionContent> {
  const [user, teams, pullRequests] = await Promise.all([
    readCurrentUser(context),
    readMyTeams(context),
    fetchActivePullRequests(client, { involvement: 'assigned' }, context),
  ]);
  const teamIds = teams.map(({ id }) => id);
  return {
    entries: pullRequests.flatMap(
      pullRequest => getReviewEntry(pullRequest, user.id, teamIds) ?? [],
    ),
  };
}

export async function fetchOwnPullRequestSection(
  client: HttpClient,
  context: OperationContext,
): Promise<SectionContent> {
  const pullRequests = await fetchActivePullRequests(client, { involvement: 'mine' }, context);
  return { entries: pullRequests.flatMap(pullRequest => getAuthorEntry(pullRequest) ?? []) };
}
