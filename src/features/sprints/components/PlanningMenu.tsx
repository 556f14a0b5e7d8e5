import personIcon from '@iconify-icons/material-symbols/person-outline-rounded';
import sprintIcon from '@iconify-icons/material-symbols/date-range-outline-rounded';
import stateIcon from '@iconify-icons/material-symbols/published-with-changes-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Identity } from '../../../shared/api';
import {
  MenuSheet,
  showErrorToast,
  showToast,
  type IconSource,
  type SheetProps,
} from '../../../shared/ui';
import { IdentityPickerSheet } from '../../people';
import { FIELD, StateSheet, type FieldChanges } from '../../workItems';
import type { PlanningMenuState } from '../hooks/usePlanningMenu';
import type { SaveFields } from '../hooks/useWorkItemSaves';
import type { TeamSettings } from '../model/team';
import { IterationSheet } from './IterationSheet';

/** A menu entry that opens a second sheet. */
export interface SheetAction {
  id: string;
  label: string;
  icon: IconSource;
  renderSheet: (sheetProps: SheetProps) => ReactNode;
}

interface PlanningMenuProps {
  team: TeamSettings;
  menu: PlanningMenuState;
  /** Listed above Assign and Move to sprint. */
  extraActions: SheetAction[];
  /** A board omits it, because its columns set the state. */
  hasStateAction?: boolean;
  onSave: SaveFields;
}

/** The actions on one item of a board or a sprint. */
export function PlanningMenu(props: PlanningMenuProps) {
  const { team, menu, extraActions, hasStateAction, onSave } = props;
  const { t } = useTranslation('sprints');
  const { workItem } = menu;
  const { id } = workItem;

  function saveWithToast(fields: FieldChanges, message: string) {
    onSave(workItem, fields).then(
      () => showToast({ message }),
      error => showErrorToast(error, () => saveWithToast(fields, message)),
    );
  }

  function handleAssign(person: Identity) {
    const message = t('actions.assigned', { id, name: person.displayName });
    saveWithToast({ [FIELD.assignedTo]: person }, message);
  }

  function handleUnassign() {
    saveWithToast({ [FIELD.assignedTo]: null }, t('actions.unassigned', { id }));
  }

  function handleSelectIteration(path: string, name: string) {
    saveWithToast({ [FIELD.iterationPath]: path }, t('actions.moved', { id, name }));
  }

  function handleSelectState(state: string) {
    if (state !== workItem.state) {
      saveWithToast({ [FIELD.state]: state }, t('actions.moved', { id, name: state }));
    }
  }

  const stateAction: SheetAction = {
    id: 'state',
    label: t('actions.changeState'),
    icon: stateIcon,
    renderSheet: ({ onClose }) => (
      <StateSheet
        project={team.project}
        type={workItem.type}
        state={workItem.state}
        onSelect={handleSelectState}
        onClose={onClose}
      />
    ),
  };
  const actions: SheetAction[] = [
    ...(hasStateAction ? [stateAction] : []),
    ...extraActions,
    {
      id: 'assignee',
      label: t('actions.assign'),
      icon: personIcon,
      renderSheet: sheetProps => (
        <IdentityPickerSheet
          {...sheetProps}
          project={team.project}
          selectedIdentity={workItem.assignedTo}
          isMutation
          onSelect={handleAssign}
          onUnassign={handleUnassign}
        />
      ),
    },
    {
      id: 'iteration',
      label: t('actions.moveToSprint'),
      icon: sprintIcon,
      renderSheet: sheetProps => (
        <IterationSheet
          {...sheetProps}
          team={team}
          selectedPath={workItem.iterationPath}
          onSelect={handleSelectIteration}
        />
      ),
    },
  ];

  const selectedAction = actions.find(action => action.id === menu.actionId);
  if (selectedAction) {
    return selectedAction.renderSheet({ title: selectedAction.label, onClose: menu.close });
  }
  return (
    <MenuSheet
      title={workItem.title}
      actions={actions.map(action => ({
        label: action.label,
        icon: action.icon,
        isMutation: true,
        onPress: () => menu.selectAction(action.id),
      }))}
      onClose={menu.close}
    />
  );
}
