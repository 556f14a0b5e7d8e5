import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction, useDebouncedValue } from '../../../../shared/hooks';
import { OptionSheet, showErrorToast, showToast } from '../../../../shared/ui';
import { WorkItemTypeIcon } from '../../components/WorkItemTypeIcon';
import { useListWorkItemsInfiniteQuery } from '../../list/api/workListApi';
import type { LinkType } from '../../model/linkTypes';
import type { WorkItem } from '../../model/workItem';
import { useAddWorkItemLinkMutation } from '../api/linksApi';

interface LinkTargetSheetProps {
  workItem: WorkItem;
  linkType: LinkType;
  /** These items are not offered again. */
  linkedIds: number[];
  onClose: () => void;
}

/** Searches the project by title or id, and links `workItem` to the chosen item. */
export function LinkTargetSheet({ workItem, linkType, linkedIds, onClose }: LinkTargetSheetProps) {
  const { t } = useTranslation('workItemDetail');
  const { id: workItemId, project } = workItem;
  const [addWorkItemLink] = useAddWorkItemLinkMutation();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const candidatesQuery = useListWorkItemsInfiniteQuery({ project, filters: {}, searchText });
  const isDebouncing = searchText !== typedText.trim();
  const hasCurrentResults = !isDebouncing && candidatesQuery.currentData !== undefined;

  // `data` keeps the previous results listed while the next search runs.
  const options = candidatesQuery.data?.pages[0]?.items
    .filter(({ id }) => id !== workItemId && !linkedIds.includes(id))
    .map(candidate => ({
      value: candidate.id,
      label: candidate.title,
      caption: `#${candidate.id} · ${candidate.state}`,
      isSearchResult: hasCurrentResults,
      leading: (
        <WorkItemTypeIcon project={candidate.project} type={candidate.type} variant="tile" />
      ),
    }));

  async function addLink(targetId: number) {
    await addWorkItemLink({ project, workItemId, linkType, targetId }).unwrap();
    showToast({ message: t('links.added', { id: targetId }) });
  }

  const { runAction: handleSelect } = useAsyncAction(addLink, showErrorToast);

  return (
    <OptionSheet
      title={t(`links.addExisting.${linkType}`)}
      options={options}
      query={{ ...candidatesQuery, isFetching: candidatesQuery.isFetching || isDebouncing }}
      isMutation
      onSearch={setTypedText}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}
