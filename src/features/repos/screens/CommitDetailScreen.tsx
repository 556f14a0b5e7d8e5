import commitIcon from '@iconify-icons/material-symbols/commit-rounded';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation/routes';
import {
  DetailSkeleton,
  Divider,
  ErrorState,
  ListSectionHeader,
  ListSkeleton,
  QueryList,
  QueryStatus,
} from '../../../shared/ui';
import { useGetCommitQuery } from '../api/commitsApi';
import { CommitSummary } from '../components/CommitSummary';
import { FileChangeRow } from '../components/FileChangeRow';
import { ShareableScreen } from '../components/ShareableScreen';
import { useCommitChanges } from '../hooks/useCommitChanges';
import { useCopyAction } from '../hooks/useCopyAction';
import { useRepository } from '../hooks/useRepository';
import { getShortCommitId, type CommitDetailParams } from '../model/commit';
import { getCommitWebPath } from '../model/webPaths';

export function CommitDetailScreen({ route, navigation }: ScreenProps<'CommitDetail'>) {
  const { t } = useTranslation('repos');
  const { placeholder, ...reference }: CommitDetailParams = route.params;
  const commitQuery = useGetCommitQuery(reference, { refetchOnMountOrArgChange: false });
  const { changesQuery, changes } = useCommitChanges(reference);
  const repositoryName = useRepository(reference)?.name;
  const copyIdAction = useCopyAction(t('commit.copyId'), reference.commitId);

  const commit = commitQuery.currentData ?? placeholder;
  const title = t('commit.title', { commitId: getShortCommitId(reference.commitId) });
  const countKey = changesQuery.hasNextPage ? 'commit.changedFilesPartial' : 'commit.changedFiles';
  const haveChangesFailed = !changes && changesQuery.isError && !changesQuery.isFetching;

  function refreshCommit() {
    return Promise.all([commitQuery.refetch(), changesQuery.refetch()]);
  }

  const header = (
    <>
      {commit && <CommitSummary reference={reference} commit={commit} />}
      <ListSectionHeader
        title={changes ? t(countKey, { count: changes.length }) : t('diff.changedFiles')}
      />
      <Divider />
    </>
  );

  return (
    <ShareableScreen
      title={title}
      subtitle={repositoryName}

      webPath={getCommitWebPath(reference)}
      actions={[copyIdAction]}
    >
      {commitQuery.isError && changesQuery.isSuccess && <QueryStatus query={commitQuery} />}
      {haveChangesFailed ? (
        <ScrollView contentContainerStyle={styles.errorContent}>
          {commit && <CommitSummary reference={reference} commit={commit} />}
          <ErrorState
            error={changesQuery.error}
            onRetry={() => {
              void refreshCommit();
            }}
          />
        </ScrollView>
      ) : (
        <QueryList
          testID="commit-changes"
          query={changesQuery}
          items={commit || !commitQuery.isFetching ? changes : undefined}
          getKey={change => change.path}
          header={header}
          skeleton={
            commit ? (
              <>
                {header}
                <ListSkeleton rowCount={3} />
              </>
            ) : (
              <DetailSkeleton />
            )
          }
          empty={{ icon: commitIcon, message: t('commit.noChanges') }}
          renderItem={({ item, index }) => (
            <FileChangeRow
              change={item}
              onPress={() => navigation.navigate('CommitDiff', { ...reference, fileIndex: index })}
            />
          )}
          onRefresh={refreshCommit}
        />
      )}
    </ShareableScreen>
  );
}

const styles = StyleSheet.create({
  errorContent: { flexGrow: 1 },
});
