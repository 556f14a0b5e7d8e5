import deleteIcon from '@iconify-icons/material-symbols/delete-outline-rounded';
import historyIcon from '@iconify-icons/material-symbols/history-rounded';
import { useTranslation } from 'react-i18next';
import { apiPath } from '../../../../shared/api';
import { useDisclosure } from '../../../../shared/hooks';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { MenuSheet, type MenuAction } from '../../../../shared/ui';
import { useShareActions } from '../../../../shared/ui/useShareActions';
import type { WorkItem } from '../../model/workItem';
import { DeletionSheet } from './DeletionSheet';

interface WorkItemMenuProps {
  workItem: WorkItem;
  isOpen: boolean;
  onClose: () => void;
}

function getWebPath({ id, project }: WorkItem) {
  return apiPath`/${project}/_workitems/edit/${id}`;
}

/** The overflow menu. It stays mounted when closed, for the confirmation that follows Delete. */
export function WorkItemMenu({ workItem, isOpen, onClose }: WorkItemMenuProps) {
  const { t } = useTranslation(['workItemDetail', 'common']);
  const navigation = useStackNavigation();
  const deleteSheet = useDisclosure();
  const { id: workItemId, project, type } = workItem;
  const shareActions = useShareActions(getWebPath(workItem));
  const name = `${type} ${workItemId}`;

  const actions: MenuAction[] = [
    {
      label: t('history.title'),
      icon: historyIcon,
      onPress: () => navigation.push('WorkItemHistory', { project, workItemId }),
    },
    ...shareActions,
    {
      label: t('common:delete'),
      icon: deleteIcon,
      isDestructive: true,
      isMutation: true,
      onPress: deleteSheet.open,
    },
  ];

  return (
    <>
      {isOpen && <MenuSheet title={name} actions={actions} onClose={onClose} />}
      {deleteSheet.isOpen && <DeletionSheet workItem={workItem} onClose={deleteSheet.close} />}
    </>
  );
}
