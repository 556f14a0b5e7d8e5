import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { ConfirmSheet, showErrorToast, showToast } from '../../../../shared/ui';
import { useWorkItemType } from '../../hooks/useWorkItemType';
import type { WorkItem } from '../../model/workItem';
import {
  useDeleteTestCaseMutation,
  useDeleteWorkItemMutation,
  useRestoreWorkItemMutation,
} from '../api/deletionApi';

const TEST_CASE_CATEGORY = 'Microsoft.TestCaseCategory';

interface DeletionSheetProps {
  workItem: WorkItem;
  onClose: () => void;
}

/** Confirms the deletion, closes the item's screen, and offers Undo unless it is permanent. */
export function DeletionSheet({ workItem, onClose }: DeletionSheetProps) {
  const { t } = useTranslation(['workItemDetail', 'common']);
  const navigation = useStackNavigation();
  const [deleteWorkItem] = useDeleteWorkItemMutation();
  const [deleteTestCase] = useDeleteTestCaseMutation();
  const [restoreWorkItem] = useRestoreWorkItemMutation();
  const { id: workItemId, project, type, title } = workItem;
  const isTestCase = useWorkItemType(project, type)?.categories.includes(TEST_CASE_CATEGORY);
  const deleteItem = isTestCase ? deleteTestCase : deleteWorkItem;
  const name = `${type} ${workItemId}`;

  function undoDeletion() {
    restoreWorkItem({ project, workItemId })
      .unwrap()
      .then(
        () => showToast({ message: t('deletion.restored', { name }) }),
        error => showErrorToast(error, undoDeletion),
      );
  }

  function handleDeleted() {
    navigation.goBack();
    showToast({
      message: t('deletion.done', { name }),
      action: isTestCase ? undefined : { label: t('deletion.undo'), onPress: undoDeletion },
    });
  }

  return (
    <ConfirmSheet
      title={t('deletion.title', { name })}
      message={t(isTestCase ? 'deletion.testCaseMessage' : 'deletion.message', { title })}
      confirmLabel={t('common:delete')}
      isDestructive
      onConfirm={() => deleteItem({ project, workItemId }).unwrap()}
      onConfirmed={handleDeleted}
      onClose={onClose}
    />
  );
}
