import earlierIcon from '@iconify-icons/material-symbols/keyboard-arrow-up-rounded';
import { useTranslation } from 'react-i18next';
import { hasQueryFailed, type QueryState } from '../../../../shared/api';
import {
  ActionRow,
  InlineQueryError,
  ListRow,
  ListSkeleton,
  RowGroup,
  Section,
} from '../../../../shared/ui';
import type { WorkItemReference } from '../../api/workItemRequests';
import type { WorkItemComment } from '../api/commentRequests';
import { WorkItemCommentView } from './WorkItemCommentView';

interface DiscussionSectionProps extends WorkItemReference {
  query: QueryState;
  /** Newest first. Undefined until `query` has loaded. */
  comments: WorkItemComment[] | undefined;
}

export function DiscussionSection({
  query,
  comments,
  ...workItemReference
}: DiscussionSectionProps) {
  const { t } = useTranslation('workItemDetail');

  return (
    <Section title={t('discussion.title')}>
      <InlineQueryError query={query} />
      {(comments !== undefined || !hasQueryFailed(query)) && (
        <RowGroup>
          {!comments && <ListSkeleton rowCount={2} />}
          {comments?.length === 0 && (
            <ListRow title={t('discussion.empty')} titleVariant="body" titleColor="mutedText" />
          )}
          {query.hasNextPage && (
            <ActionRow
              label={t('discussion.showEarlier')}
              icon={earlierIcon}
              disabled={query.isFetching}
              onPress={() => query.fetchNextPage?.()}
            />
          )}
          {comments?.toReversed().map(comment => (
            <WorkItemCommentView key={comment.id} comment={comment} {...workItemReference} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
