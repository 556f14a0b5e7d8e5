import { useTranslation } from 'react-i18next';
import { hasQueryFailed, type QueryState } from '../../../../shared/api';
import { useIsOffline } from '../../../../shared/device';
import { InlineQueryError, RowGroup, Section } from '../../../../shared/ui';
import { WorkItemRow, type WorkItem } from '../../../workItems';

interface WorkItemsSectionProps {
  query: QueryState & { currentData?: WorkItem[] };
}

export function WorkItemsSection({ query }: WorkItemsSectionProps) {
  const { t } = useTranslation('pullRequests');
  const isOffline = useIsOffline();
  const workItems = query.currentData ?? [];

  if (workItems.length === 0 && (!hasQueryFailed(query) || isOffline)) {
    return null;
  }
  return (
    <Section title={t('detail.workItems')}>
      {workItems.length === 0 ? (
        <InlineQueryError query={query} />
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
