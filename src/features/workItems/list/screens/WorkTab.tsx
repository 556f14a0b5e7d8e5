import workItemIcon from '@iconify-icons/material-symbols/assignment-outline-rounded';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPageItems } from '../../../../shared/api';
import { usePreference } from '../../../../shared/device';
import { useDebouncedValue, useRefetchOnFocus } from '../../../../shared/hooks';
import { useStackNavigation, type ProjectTabProps } from '../../../../shared/navigation/routes';
import { spacing } from '../../../../shared/theme';
import { FloatingButton, QueryList, SearchField, Text, Toolbar } from '../../../../shared/ui';
import { WorkItemRow } from '../../components/WorkItemRow';
import { MAX_TITLE_LENGTH } from '../../model/workItem';
import { useListWorkItemsInfiniteQuery } from '../api/workListApi';
import { FilterChips } from '../components/FilterChips';
import { hasActiveFilter, type WorkFilters } from '../model/filters';

export function WorkTab({ project }: ProjectTabProps) {
  const { t } = useTranslation(['workItems', 'common']);
  const navigation = useStackNavigation();
  const [filters = {}, setFilters] = usePreference<WorkFilters>(`workFilters/${project}`);
  const [searchInput, setSearchInput] = useState('');
  const searchText = useDebouncedValue(searchInput.trim());
  const listQuery = useListWorkItemsInfiniteQuery({ project, filters, searchText });
  // A refetch loads every page again, so a longer list waits for pull-to-refresh.
  useRefetchOnFocus(listQuery, listQuery.currentData?.pages.length === 1);

  function handleCreate() {
    const { type, isAssignedToMe } = filters;
    navigation.navigate('WorkItemEditor', { project, type, isAssignedToMe });
  }

  function handleClearFilters() {
    setFilters(undefined);
    setSearchInput('');
  }

  const emptyAction =
    hasActiveFilter(filters) || searchText
      ? { label: t('common:clearFilters'), onPress: handleClearFilters }
      : { label: t('list.createFirst'), onPress: handleCreate };
  const truncationNote = listQuery.currentData?.pages[0]?.isTruncated ? (
    <Text variant="bodySmall" color="mutedText" style={styles.note}>
      {t('list.truncated')}
    </Text>
  ) : undefined;

  return (
    <>
      <Toolbar>
        <SearchField
          label={t('list.search')}
          value={searchInput}
          maxLength={MAX_TITLE_LENGTH}
          onChangeText={setSearchInput}
        />
        <FilterChips project={project} filters={filters} onChange={setFilters} />
      </Toolbar>
      <QueryList
        // A different result starts at its first row.
        key={JSON.stringify([filters, searchText])}
        testID="work-list"
        query={listQuery}
        items={getPageItems(listQuery.currentData, workItem => workItem.id)}
        getKey={workItem => workItem.id}
        empty={{ icon: workItemIcon, message: t('list.empty'), action: emptyAction }}
        footer={truncationNote}
        hasFloatingButton
        renderItem={({ item }) => <WorkItemRow workItem={item} />}
      />
      <FloatingButton label={t('newWorkItem')} onPress={handleCreate} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg, textAlign: 'center' },
});
