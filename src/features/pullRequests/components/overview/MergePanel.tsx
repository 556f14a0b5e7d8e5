import autoCompleteIcon from '@iconify-icons/material-symbols/bolt-outline-rounded';
import mergeIcon from '@iconify-icons/material-symbols/merge-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorText, ListSkeleton, Notice, RowGroup } from '../../../../shared/ui';
import type { Review } from '../../hooks/useReview';
import { blocksCompletion, getMergeChecks } from '../../model/mergeChecks';
import type { PullRequest } from '../../model/pullRequest';
import { getCommentThreads, isUnresolved } from '../../model/thread';
import { MergeCheckRow } from './MergeCheckRow';

interface MergePanelProps {
  review: Review;
  pullRequest: PullRequest;
  onShowUnresolved: () => void;
}

/** Says whether an active pull request can be completed, and lists what decides that. */
export function MergePanel({ review, pullRequest, onShowUnresolved }: MergePanelProps) {
  const { t } = useTranslation(['pullRequests', 'common']);
  const { t: translateCommon } = useTranslation();
  const { policiesQuery, threadsQuery } = review;
  const policies = policiesQuery.currentData;

  if (review.isMerging) {
    return <Notice message={t('checks.merging')} tone="merged" icon={mergeIcon} />;
  }
  if (!policies && !policiesQuery.error) {
    return (
      <RowGroup>
        <ListSkeleton rowCount={4} />
      </RowGroup>
    );
  }

  const unresolvedCount = getCommentThreads(threadsQuery.currentData).filter(isUnresolved).length;
  const checks = getMergeChecks(pullRequest, policies?.evaluations ?? [], unresolvedCount);
  const blockers = checks.filter(blocksCompletion);
  const blockedTone = blockers.some(({ status }) => status === 'failed') ? 'error' : 'warning';
  const autoCompleter = pullRequest.autoCompleteSetBy?.displayName;

  function handleRetry() {
    void policiesQuery.refetch();
  }

  return (
    <RowGroup>
      {policies ? (
        <Notice
          message={
            blockers.length > 0
              ? t('checks.blocked', { count: blockers.length })
              : t('checks.ready')
          }
          description={autoCompleter && t('checks.autoCompleteSetBy', { name: autoCompleter })}
          tone={blockers.length > 0 ? blockedTone : 'success'}
          icon={autoCompleter ? autoCompleteIcon : mergeIcon}
          style={styles.verdict}
        />
      ) : (
        <Notice
          message={getErrorText(policiesQuery.error, translateCommon).message}
          description={t('checks.unknown')}
          tone="neutral"
          action={{ label: t('common:retry'), onPress: handleRetry }}
          style={styles.verdict}
        />
      )}
      {checks.map(check => (
        <MergeCheckRow
          key={check.kind === 'policy' ? check.evaluation.id : check.kind}
          check={check}
          pullRequest={pullRequest}
          onShowUnresolved={onShowUnresolved}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  verdict: { borderRadius: 0 },
});
