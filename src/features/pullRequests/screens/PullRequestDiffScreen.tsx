import { useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { defineStyles, spacing } from '../../../shared/theme';
import { QueryStatus } from '../../../shared/ui';
import { DiffScreen, type DiffPosition } from '../../repos';
import type { ThreadAnchor } from '../api/threadRequests';
import { LineCommentSheet } from '../components/threads/LineCommentSheet';
import { ReplySheet } from '../components/threads/ReplySheet';
import { ThreadCard } from '../components/threads/ThreadCard';
import { ViewedCheckbox } from '../components/files/ViewedCheckbox';
import { useComparison } from '../hooks/useComparison';
import { useThreadControls } from '../hooks/useThreadControls';
import { getCommentThreads } from '../model/thread';

export function PullRequestDiffScreen({ route, navigation }: ScreenProps<'PullRequestDiff'>) {
  const {
    pullRequestReference: reference,
    comparison,
    fileIndex,
    position: initialPosition,
  } = route.params;
  const styles = useStyles();
  const controls = useThreadControls(reference);
  const [anchor, setAnchor] = useState<ThreadAnchor>();
  const { changesQuery, trackedThreadsQuery } = useComparison(reference, comparison);
  // The screen below this one has loaded the changes, and keeps them in the cache.
  const changes = changesQuery.currentData ?? [];
  const change = changes[fileIndex];
  if (!change) {
    return null;
  }

  const { path: filePath, changeTrackingId } = change;
  const fileThreads = getCommentThreads(trackedThreadsQuery.currentData).filter(
    thread => thread.filePath === filePath,
  );

  /** Without a `position`, renders the threads about the whole file. */
  function renderThreads(position?: DiffPosition) {
    const threads = fileThreads.filter(
      thread =>
        thread.position?.side === position?.side && thread.position?.line === position?.line,
    );
    return threads.map(thread => (
      <View key={thread.id} style={styles.thread}>
        <ThreadCard thread={thread} controls={controls} />
      </View>
    ));
  }

  return (
    <DiffScreen
      project={reference.project}
      repository={reference.repository}
      changes={changes}
      index={fileIndex}
      initialLine={initialPosition}
      annotatedLines={fileThreads.flatMap(thread => thread.position ?? [])}
      renderAnnotation={renderThreads}
      header={
        <>
          {trackedThreadsQuery.isError && <QueryStatus query={trackedThreadsQuery} />}
          {renderThreads()}
        </>
      }
      barAccessory={
        <ViewedCheckbox pullRequestId={reference.pullRequestId} change={change} hasLabel />
      }
      onIndexChange={index => navigation.setParams({ fileIndex: index, position: undefined })}
      onLinePress={(position, lineText) =>
        setAnchor({ comparison, filePath, changeTrackingId, position, lineText })
      }
    >
      <ReplySheet controls={controls} />
      {anchor && (
        <LineCommentSheet
          pullRequestReference={reference}
          anchor={anchor}
          onClose={() => setAnchor(undefined)}
        />
      )}
    </DiffScreen>
  );
}

const useStyles = defineStyles(colors => ({
  thread: { padding: spacing.sm, backgroundColor: colors.codeBackground },
}));
