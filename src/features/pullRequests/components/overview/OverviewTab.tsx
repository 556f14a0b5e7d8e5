import updateIcon from '@iconify-icons/material-symbols/history-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Panel, ScrollContent, Section, Text } from '../../../../shared/ui';
import { Markdown } from '../../../people';
import type { Review } from '../../hooks/useReview';
import type { PullRequest } from '../../model/pullRequest';
import { MergePanel } from './MergePanel';
import { OutcomePanel } from './OutcomePanel';
import { ReviewersSection } from './ReviewersSection';
import { WorkItemsSection } from './WorkItemsSection';

interface OverviewTabProps {
  review: Review;
  pullRequest: PullRequest;
  header?: ReactNode;
  onShowUnresolved: () => void;
  onShowNewChanges: () => void;
}

export function OverviewTab(props: OverviewTabProps) {
  const { review, pullRequest, header, onShowUnresolved, onShowNewChanges } = props;
  const { t } = useTranslation('pullRequests');
  const { status, description, projectName } = pullRequest;

  return (
    <ScrollContent testID="pull-request-overview" onRefresh={review.refetchAll}>
      {header}
      {status === 'active' && review.comparisonSinceVote && !review.hasSourceMoved && (
        <Notice
          icon={updateIcon}
          message={t('detail.updatedSinceVote')}
          action={{ label: t('detail.review'), onPress: onShowNewChanges }}
        />
      )}
      {status === 'active' ? (
        <MergePanel review={review} pullRequest={pullRequest} onShowUnresolved={onShowUnresolved} />
      ) : (
        <OutcomePanel pullRequest={pullRequest} />
      )}
      <Section title={t('detail.description')}>
        <Panel>
          {description ? (
            <Markdown project={projectName} content={description} />
          ) : (
            <Text color="mutedText">{t('detail.noDescription')}</Text>
          )}
        </Panel>
      </Section>
      <ReviewersSection pullRequestReference={review.reference} pullRequest={pullRequest} />
      <WorkItemsSection query={review.workItemsQuery} />
    </ScrollContent>
  );
}
