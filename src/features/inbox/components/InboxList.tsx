import doneIcon from '@iconify-icons/material-symbols/task-alt-rounded';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toApiError, type QueryState } from '../../../shared/api';
import { useIsOffline } from '../../../shared/device';
import { useRefetchOnFocus } from '../../../shared/hooks';
import { spacing } from '../../../shared/theme';
import { ErrorNotice, ListSectionHeader, ListSkeleton, QueryList, Text } from '../../../shared/ui';
import { ApprovalSheet, type Approval } from '../../pipelines';
import { useInbox, type InboxSection } from '../hooks/useInbox';
import type { InboxEntry } from '../model/inboxEntry';
import { InboxEntryRow } from './InboxEntryRow';

type InboxRow = { section: InboxSection } & (
  | { type: 'header' | 'loading' }
  | { type: 'error'; error: unknown }
  | { type: 'entry'; entry: InboxEntry }
);

/** Returns no rows for a section that has loaded and is empty. */
function getSectionRows(section: InboxSection, isOffline: boolean): InboxRow[] {
  const { query, content } = section;
  const error = query.isFetching ? undefined : (query.error ?? content?.error);
  const isExplainedByBanner = isOffline && content && toApiError(error).kind === 'network';
  const rows: InboxRow[] = (content?.entries ?? []).map(entry => ({
    section,
    type: 'entry',
    entry,
  }));

  if (error && !isExplainedByBanner) {
    rows.push({ section, type: 'error', error });
  } else if (!content) {
    rows.push({ section, type: 'loading' });
  }
  return rows.length > 0 ? [{ section, type: 'header' }, ...rows] : [];
}

function getRowKey(row: InboxRow): string {
  // The id of a classic approval is unique only within its project.
  const project =
    row.type === 'entry' && row.entry.kind === 'approval' ? row.entry.record.project : '';
  return [row.section.name, project, row.type === 'entry' ? row.entry.record.id : row.type].join(
    '/',
  );
}

/** Presents the sections as one query, which fails only when every section has failed to load. */
function combineQueries(sections: InboxSection[]): QueryState {
  const hasFailed = sections.every(({ query, content }) => query.error && !content);
  return {
    ...sections.find(({ content }) => content)?.query,
    error: hasFailed ? sections[0]?.query.error : undefined,
    isFetching: sections.some(({ query }) => query.isFetching),
    refetch: () => Promise.all(sections.map(({ query }) => query.refetch())),
  };
}

export function InboxList() {
  const { t } = useTranslation('inbox');
  const isOffline = useIsOffline();
  const { sections, searchedProjects = [] } = useInbox();
  const [openApproval, setOpenApproval] = useState<Approval>();
  const query = combineQueries(sections);
  useRefetchOnFocus(query);
  const scopeNote = t('scopeNote', { projects: searchedProjects.join(t('listSeparator')) });

  function renderRow(row: InboxRow) {
    switch (row.type) {
      case 'header':
        return <ListSectionHeader title={t(`sections.${row.section.name}`)} />;
      case 'loading':
        return <ListSkeleton rowCount={1} hasSecondCaption />;
      case 'error':
        return <ErrorNotice error={row.error} isFullWidth onRetry={row.section.query.refetch} />;
      case 'entry':
        return <InboxEntryRow entry={row.entry} onOpenApproval={setOpenApproval} />;
    }
  }

  return (
    <>
      <QueryList
        query={query}
        items={
          query.error ? undefined : sections.flatMap(section => getSectionRows(section, isOffline))
        }
        getKey={getRowKey}
        getItemType={row => row.type}
        empty={{
          icon: doneIcon,
          tone: 'success',
          message: t('empty'),
          description: t('emptyDescription'),
        }}
        footer={
          <Text variant="caption" color="mutedText" style={styles.scopeNote}>
            {searchedProjects.length > 0 ? scopeNote : t('noProjectsNote')}
          </Text>
        }
        renderItem={({ item }) => renderRow(item)}
      />
      {openApproval && (
        <ApprovalSheet approval={openApproval} onClose={() => setOpenApproval(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scopeNote: { padding: spacing.xl, textAlign: 'center' },
});
