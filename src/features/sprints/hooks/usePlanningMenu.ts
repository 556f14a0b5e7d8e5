import { useState } from 'react';
import type { WorkItem } from '../../workItems';

export interface PlanningMenuState {
  workItem: WorkItem;
  /** The action whose sheet has replaced the menu. */
  actionId?: string;
  selectAction: (actionId: string) => void;
  close: () => void;
}

/** Tracks the open `PlanningMenu` of a list. `menu` is undefined while none is open. */
export function usePlanningMenu(workItems: WorkItem[]) {
  const [target, setTarget] = useState<{ workItem: WorkItem; actionId?: string }>();

  function openMenu(workItem: WorkItem, actionId?: string) {
    setTarget({ workItem, actionId });
  }

  const menu: PlanningMenuState | undefined = target && {
    // An action can remove the item from the list while its sheet is still closing.
    workItem: workItems.find(({ id }) => id === target.workItem.id) ?? target.workItem,
    actionId: target.actionId,
    selectAction: actionId => openMenu(target.workItem, actionId),
    close: () => setTarget(undefined),
  };
  return { menu, openMenu };
}
