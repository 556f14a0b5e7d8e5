import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../../shared/device';
import { ErrorNotice, RowGroup, Section } from '../../../../shared/ui';
import { WorkItemRow } from '../../../workItems';
import type { Review } from '../../hooks/useReview';

export function WorkItemsSection({ query }: { query: Review['workItemsQuery'] }) {
  const { t } = useTranslation('pullRequests');
  const isOffline = useIsOffline();
  const workItems = query.currentData ?? [];

  if (workItems.length === 0 && (!query.error || isOffline)) {
    return null;
  }
  return (
    <Section title={t('detail.workItems')}>
      {workItems.length === 0 ? (
        <ErrorNotice error={query.error} onRetry={query.refetch} />
      ) : (
        <RowGroup>
          {workItems.map(workItem => (
            <WorkItemRow key={workItem.id} workItem={workItem} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
