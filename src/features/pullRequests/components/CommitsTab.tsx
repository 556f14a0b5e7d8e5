import commitIcon from '@iconify-icons/material-symbols/commit-rounded';
import { useTranslation } from 'react-i18next';
import { getPageItems, type Identity } from '../../../shared/api';
import { QueryList } from '../../../shared/ui';
import { CommitRow, type Commit } from '../../repos';
import { useListPullRequestCommitsInfiniteQuery } from '../api/contentApi';
import type { PullRequest, PullRequestReference } from '../model/pullRequest';

interface CommitsTabProps {
  pullRequestReference: PullRequestReference;
  pullRequest: PullRequest;
}

/** The service lists a pull request's commits with no avatars, so this finds the author by email. */
function addAvatar(commit: Commit, people: Identity[]): Commit {
  const email = commit.author.uniqueName.toLowerCase();
  const person = people.find(({ uniqueName }) => email && uniqueName.toLowerCase() === email);
  return person ? { ...commit, author: { ...commit.author, imageUrl: person.imageUrl } } : commit;
}

export function CommitsTab({ pullRequestReference, pullRequest }: CommitsTabProps) {
  const { t } = useTranslation('pullRequests');
  const commitsQuery = useListPullRequestCommitsInfiniteQuery(pullRequestReference);
  const { project, repository } = pullRequestReference;
  const people = [pullRequest.createdBy, ...pullRequest.reviewers.map(({ identity }) => identity)];

  return (
    <QueryList
      query={commitsQuery}
      items={getPageItems(commitsQuery.currentData, commit => commit.commitId)}
      getKey={commit => commit.commitId}
      empty={{ icon: commitIcon, message: t('detail.noCommits') }}
      renderItem={({ item }) => (
        <CommitRow project={project} repository={repository} commit={addAvatar(item, people)} />
      )}
    />
  );
}
