import hoursIcon from '@iconify-icons/material-symbols/timer-outline-rounded';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { MoreButton, Notice, Screen, Tabs } from '../../../shared/ui';
import type { WorkItem } from '../../workItems';
import { useGetSprintItemsQuery } from '../api/sprintsApi';
import { PlanningMenu, type SheetAction } from '../components/PlanningMenu';
import { RemainingWorkSheet } from '../components/RemainingWorkSheet';
import { SprintOverview } from '../components/SprintOverview';
import { SprintShareMenu } from '../components/SprintShareMenu';
import { StandUp } from '../components/StandUp';
import { usePlanningMenu } from '../hooks/usePlanningMenu';
import { useSprintFormatters } from '../hooks/useSprintFormatters';
import { useWorkItemSaves } from '../hooks/useWorkItemSaves';
import { tracksRemainingWork } from '../model/sprint';

const REMAINING_WORK_ACTION_ID = 'remainingWork';

export function SprintScreen({ route }: ScreenProps<'Sprint'>) {
  const { t } = useTranslation('sprints');
  const { formatDayRange } = useSprintFormatters();
  const { sprint, initialTab = 'overview' } = route.params;
  const { team, iteration } = sprint;
  const [tab, setTab] = useState(initialTab);
  const shareMenu = useDisclosure();

  const itemsQuery = useGetSprintItemsQuery(sprint);
  const { workItems, saveFields } = useWorkItemSaves(itemsQuery.currentData?.workItems ?? []);
  const sprintItems = workItems.filter(({ iterationPath }) => iterationPath === iteration.path);
  const { menu, openMenu } = usePlanningMenu(workItems);
  const TabContent = tab === 'overview' ? SprintOverview : StandUp;

  function getExtraActions(workItem: WorkItem): SheetAction[] {
    const remainingWorkAction: SheetAction = {
      id: REMAINING_WORK_ACTION_ID,
      label: t('remainingWork.title'),
      icon: hoursIcon,
      renderSheet: sheetProps => (
        <RemainingWorkSheet {...sheetProps} workItem={workItem} onSave={saveFields} />
      ),
    };
    return tracksRemainingWork(workItem, team) ? [remainingWorkAction] : [];
  }

  return (
    <Screen
      title={iteration.name}
      subtitle={formatDayRange(iteration.dates)}
      headerRight={<MoreButton onPress={shareMenu.open} />}
    >
      <Tabs
        tabs={[
          { value: 'overview', label: t('overview') },
          { value: 'standUp', label: t('standUp.title') },
        ]}
        value={tab}
        onChange={setTab}
      />
      {itemsQuery.currentData?.isTruncated && (
        <Notice tone="warning" message={t('truncated', { itemCount: workItems.length })} />
      )}
      <TabContent
        sprint={sprint}
        itemsQuery={itemsQuery}
        workItems={itemsQuery.currentData && sprintItems}
        onOpenMenu={openMenu}
        onEditRemainingWork={workItem => openMenu(workItem, REMAINING_WORK_ACTION_ID)}
      />
      {menu && (
        <PlanningMenu
          team={team}
          menu={menu}
          extraActions={getExtraActions(menu.workItem)}
          hasStateAction
          onSave={saveFields}
        />
      )}
      {shareMenu.isOpen && <SprintShareMenu sprint={sprint} onClose={shareMenu.close} />}
    </Screen>
  );
}
