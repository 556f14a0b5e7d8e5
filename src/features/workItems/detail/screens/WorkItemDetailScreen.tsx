import offlineIcon from '@iconify-icons/material-symbols/cloud-off-outline-rounded';
import editIcon from '@iconify-icons/material-symbols/edit-outline-rounded';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { getPageItems } from '../../../../shared/api';
import { useIsOffline } from '../../../../shared/device';
import { useDisclosure } from '../../../../shared/hooks';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import {
  EmptyState,
  IconButton,
  MoreButton,
  PanelSkeleton,
  QueryView,
  Screen,
  ScrollContent,
} from '../../../../shared/ui';
import { CommentComposer } from '../../../people';
import { useGetWorkItemQuery } from '../../api/workItemsApi';
import { useListedWorkItem } from '../../hooks/useListedWorkItem';
import {
  useAddWorkItemCommentMutation,
  useListWorkItemCommentsInfiniteQuery,
} from '../api/commentsApi';
import { AttachmentsSection } from '../components/AttachmentsSection';
import { DiscussionSection } from '../components/DiscussionSection';
import { FieldPanel } from '../components/FieldPanel';
import { LinksSection } from '../components/LinksSection';
import { RichTextFields } from '../components/RichTextFields';
import { WorkItemHeader } from '../components/WorkItemHeader';
import { WorkItemMenu } from '../components/WorkItemMenu';
import { useFieldDefinitions } from '../hooks/useFieldDefinitions';

/** A cached item shows at once, but an edit needs its current `rev`, and it may have been deleted. */
const ITEM_QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

export function WorkItemDetailScreen({ route, navigation }: ScreenProps<'WorkItemDetail'>) {
  const { t } = useTranslation(['workItemDetail', 'common']);
  const { workItemId } = route.params;
  const isOffline = useIsOffline();
  const menu = useDisclosure();
  const scrollRef = useRef<ScrollView>(null);

  const itemQuery = useGetWorkItemQuery(route.params, ITEM_QUERY_OPTIONS);
  const commentsQuery = useListWorkItemCommentsInfiniteQuery(route.params);
  const definitions = useFieldDefinitions(route.params.project);
  const listedItem = useListedWorkItem(workItemId);
  const [addComment] = useAddWorkItemCommentMutation();
  const detail = itemQuery.currentData;
  const summary = detail ?? listedItem;
  const project = summary?.project ?? route.params.project;
  const comments = getPageItems(commentsQuery.currentData, comment => comment.id);

  function reloadContent(): unknown {
    return Promise.all([itemQuery.refetch(), commentsQuery.refetch()]);
  }

  async function handleComment(markdown: string, attemptTimes: number[]) {
    await addComment({ project, workItemId, markdown, attemptTimes }).unwrap();
    // The next frame has laid the new comment out.
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }

  const headerButtons = (
    <View style={styles.headerButtons}>
      <IconButton
        icon={editIcon}
        label={t('common:edit')}
        onPress={() => navigation.navigate('WorkItemEditor', { project, workItemId })}
      />
      <MoreButton onPress={menu.open} />
    </View>
  );
  const composer = (
    <CommentComposer
      project={project}
      draftKey={`workItemComment/${workItemId}`}
      onSubmit={handleComment}
    />
  );

  return (
    <Screen
      title={`#${workItemId}`}
      subtitle={summary?.project}
      headerRight={summary && headerButtons}
      footer={summary && composer}
    >
      <QueryView query={itemQuery} data={summary}>
        {workItem => (
          <ScrollContent ref={scrollRef} keyboardDismissMode="on-drag" onRefresh={reloadContent}>
            <WorkItemHeader workItem={workItem} onReload={reloadContent} />
            <FieldPanel workItem={workItem} definitions={definitions} />
            {detail && (
              <>
                <RichTextFields workItem={detail} definitions={definitions} />
                <AttachmentsSection workItem={detail} />
                <LinksSection workItem={detail} />
                <DiscussionSection
                  project={project}
                  workItemId={workItemId}
                  query={commentsQuery}
                  comments={comments}
                />
              </>
            )}
            {!detail && !isOffline && itemQuery.isFetching && <PanelSkeleton lineCount={8} />}
            {!detail && isOffline && (
              <EmptyState
                icon={offlineIcon}
                tone="neutral"
                message={t('offline.message')}
                description={t('offline.description')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
      {summary && <WorkItemMenu workItem={summary} isOpen={menu.isOpen} onClose={menu.close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row' },
});
