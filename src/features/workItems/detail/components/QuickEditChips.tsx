import unassignedIcon from '@iconify-icons/material-symbols/person-outline-rounded';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toApiError, type Identity } from '../../../../shared/api';
import { useDisclosure } from '../../../../shared/hooks';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { spacing } from '../../../../shared/theme';
import { Avatar, Chip, showErrorToast, showToast } from '../../../../shared/ui';
import { IdentityPickerSheet } from '../../../people';
import { useUpdateWorkItemMutation } from '../../api/workItemsApi';
import { StateDot } from '../../components/StateLabel';
import { StateSheet } from '../../components/StateSheet';
import { useWorkItemType } from '../../hooks/useWorkItemType';
import { FIELD } from '../../model/fieldNames';
import { findState } from '../../model/process';
import type { FieldChanges, WorkItem } from '../../model/workItem';

interface QuickEditChipsProps {
  workItem: WorkItem;
  onReload: () => void;
}

/** The state and the assignee. A new value shows at once, and is reverted if the save fails. */
export function QuickEditChips({ workItem, onReload }: QuickEditChipsProps) {
  const { t } = useTranslation(['workItemDetail', 'common', 'workItems']);
  const navigation = useStackNavigation();
  const stateSheet = useDisclosure();
  const assigneeSheet = useDisclosure();
  const [updateWorkItem] = useUpdateWorkItemMutation();
  const [pendingValues, setPendingValues] = useState<Partial<WorkItem>>();
  const {
    id: workItemId,
    rev,
    project,
    type,
    state,
    assignedTo,
  } = { ...workItem, ...pendingValues };
  const stateColor = findState(useWorkItemType(project, type), state)?.color;
  const assigneeName = assignedTo?.displayName ?? t('workItems:unassigned');

  function showSaveError(error: unknown, retrySave: () => void) {
    const { kind, message } = toApiError(error);
    const toast = {
      tone: 'error',
      message: t(`common:errors.${kind}`),
      description: message,
    } as const;
    if (kind === 'conflict') {
      showToast({ ...toast, action: { label: t('reload'), onPress: onReload } });
    } else if (kind === 'badRequest') {
      // A rule can require another field, which only the editor offers.
      const openEditor = () => navigation.navigate('WorkItemEditor', { project, workItemId });
      showToast({ ...toast, action: { label: t('common:edit'), onPress: openEditor } });
    } else {
      showErrorToast(error, retrySave);
    }
  }

  function saveFields(fields: FieldChanges, values: Partial<WorkItem>) {
    setPendingValues(values);
    updateWorkItem({ project, workItemId, rev, fields })
      .unwrap()
      .catch(error => showSaveError(error, () => saveFields(fields, values)))
      .finally(() => setPendingValues(undefined));
  }

  function handleStateSelect(nextState: string) {
    if (nextState !== state) {
      saveFields({ [FIELD.state]: nextState }, { state: nextState });
    }
  }

  function handleAssigneeSelect(assignee?: Identity) {
    if (assignee?.uniqueName !== assignedTo?.uniqueName) {
      saveFields({ [FIELD.assignedTo]: assignee ?? null }, { assignedTo: assignee });
    }
  }

  return (
    <View style={styles.chips}>
      <Chip
        label={state}
        accessibilityLabel={`${t('workItems:fields.state')}: ${state}`}
        leading={<StateDot color={stateColor} />}
        opensSheet
        disabled={pendingValues !== undefined}
        onPress={stateSheet.open}
      />
      <Chip
        label={assigneeName}
        accessibilityLabel={`${t('workItems:fields.assignedTo')}: ${assigneeName}`}
        icon={assignedTo ? undefined : unassignedIcon}
        leading={assignedTo && <Avatar identity={assignedTo} size={20} />}
        opensSheet
        disabled={pendingValues !== undefined}
        onPress={assigneeSheet.open}
      />
      {stateSheet.isOpen && (
        <StateSheet
          project={project}
          type={type}
          state={state}
          onSelect={handleStateSelect}
          onClose={stateSheet.close}
        />
      )}
      {assigneeSheet.isOpen && (
        <IdentityPickerSheet
          title={t('workItems:fields.assignedTo')}
          project={project}
          selectedIdentity={assignedTo}
          isMutation
          onSelect={handleAssigneeSelect}
          onUnassign={handleAssigneeSelect}
          onClose={assigneeSheet.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
