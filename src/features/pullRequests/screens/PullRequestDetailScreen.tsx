import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { MoreButton, QueryView, Screen } from '../../../shared/ui';
import { PullRequestActionBar } from '../components/actions/PullRequestActionBar';
import { DetailTabs, type DetailTab } from '../components/DetailTabs';
import { DiscussionComposer } from '../components/threads/DiscussionComposer';
import { PullRequestMenu } from '../components/actions/PullRequestMenu';
import { useReview } from '../hooks/useReview';
import type { DetailParams } from '../model/detailParams';

function PullRequestDetail({ params }: { params: DetailParams }) {
  const { t } = useTranslation('pullRequests');
  const [tab, setTab] = useState<DetailTab>('overview');
  const menu = useDisclosure();
  const review = useReview(params);
  const { pullRequest } = review;
  const title = t('detail.title', { id: params.pullRequestId });

  if (!pullRequest) {
    return (
      <Screen title={title}>
        <QueryView query={review.detailQuery} data={pullRequest}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const actionBar = pullRequest.status !== 'completed' && (
    <PullRequestActionBar review={review} pullRequest={pullRequest} />
  );
  return (
    <Screen
      title={title}
      subtitle={pullRequest.repositoryName}
      headerRight={<MoreButton onPress={menu.open} />}
      footer={
        tab === 'discussion' ? (
          <DiscussionComposer pullRequestReference={review.reference} />
        ) : (
          actionBar
        )
      }
    >
      <DetailTabs review={review} pullRequest={pullRequest} tab={tab} onTabChange={setTab} />
      <PullRequestMenu
        review={review}
        pullRequest={pullRequest}
        isOpen={menu.isOpen}
        onClose={menu.close}
      />
    </Screen>
  );
}

export function PullRequestDetailScreen({ route: { params } }: ScreenProps<'PullRequestDetail'>) {
  // A link to another pull request can replace the params, and no review state may carry over.
  return <PullRequestDetail key={params.pullRequestId} params={params} />;
}
