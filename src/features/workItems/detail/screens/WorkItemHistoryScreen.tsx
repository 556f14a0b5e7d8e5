import historyIcon from '@iconify-icons/material-symbols/history-rounded';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { ListSkeleton, QueryList, Screen } from '../../../../shared/ui';
import { useListWorkItemHistoryQuery } from '../api/historyApi';
import { HistoryRow } from '../components/HistoryRow';
import { useFieldDefinitions } from '../hooks/useFieldDefinitions';

export function WorkItemHistoryScreen({ route }: ScreenProps<'WorkItemHistory'>) {
  const { t } = useTranslation('workItemDetail');
  const historyQuery = useListWorkItemHistoryQuery(route.params, {
    refetchOnMountOrArgChange: true,
  });
  const definitions = useFieldDefinitions(route.params.project);

  return (
    <Screen title={t('history.title')} subtitle={`#${route.params.workItemId}`}>
      <QueryList
        query={historyQuery}
        items={historyQuery.currentData}
        skeleton={<ListSkeleton hasSecondCaption />}
        getKey={entry => entry.id}
        empty={{ icon: historyIcon, message: t('history.empty') }}
        renderItem={({ item }) => <HistoryRow entry={item} definitions={definitions} />}
      />
    </Screen>
  );
}
