import workIcon from '@iconify-icons/material-symbols/assignment-outline-rounded';
import workSelectedIcon from '@iconify-icons/material-symbols/assignment-rounded';
import reposIcon from '@iconify-icons/material-symbols/code-blocks-outline-rounded';
import reposSelectedIcon from '@iconify-icons/material-symbols/code-blocks-rounded';
import pullRequestsIcon from '@iconify-icons/material-symbols/graph-1-outline-rounded';
import pullRequestsSelectedIcon from '@iconify-icons/material-symbols/graph-1-rounded';
import pipelinesIcon from '@iconify-icons/material-symbols/rocket-launch-outline-rounded';
import pipelinesSelectedIcon from '@iconify-icons/material-symbols/rocket-launch-rounded';
import boardsIcon from '@iconify-icons/material-symbols/view-kanban-outline-rounded';
import boardsSelectedIcon from '@iconify-icons/material-symbols/view-kanban-rounded';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { BoardsTab } from '../../features/boards';
import { InboxButton } from '../../features/inbox';
import { PipelinesTab } from '../../features/pipelines';
import { PullRequestsTab } from '../../features/pullRequests';
import { ReposTab } from '../../features/repos';
import { WorkTab } from '../../features/workItems';
import { useScope } from '../../shared/api';
import type { ScreenProps } from '../../shared/navigation/routes';
import { ErrorBoundary, Icon, Screen } from '../../shared/ui';
import { ProjectTabBar } from './ProjectTabBar';

const Tab = createBottomTabNavigator();

const PROJECT_TABS = [
  { name: 'work', Content: WorkTab, icon: workIcon, selectedIcon: workSelectedIcon },
  { name: 'boards', Content: BoardsTab, icon: boardsIcon, selectedIcon: boardsSelectedIcon },
  {
    name: 'pipelines',
    Content: PipelinesTab,
    icon: pipelinesIcon,
    selectedIcon: pipelinesSelectedIcon,
  },
  { name: 'repos', Content: ReposTab, icon: reposIcon, selectedIcon: reposSelectedIcon },
  {
    name: 'pullRequests',
    Content: PullRequestsTab,
    icon: pullRequestsIcon,
    selectedIcon: pullRequestsSelectedIcon,
  },
] as const;

export function ProjectHomeScreen({ route }: ScreenProps<'ProjectHome'>) {
  const { t } = useTranslation();
  const { organization } = useScope();
  const { project } = route.params;

  return (
    <Screen title={project} subtitle={organization} headerRight={<InboxButton />} hasTabBar>
      <Tab.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
        tabBar={props => <ProjectTabBar {...props} />}
      >
        {PROJECT_TABS.map(({ name, Content, icon, selectedIcon }) => (
          <Tab.Screen
            key={name}
            name={name}
            options={{
              title: t(`tabs.${name}`),
              tabBarIcon: ({ focused, color, size }) => (
                <Icon source={focused ? selectedIcon : icon} fill={color} size={size} />
              ),
            }}
          >
            {() => <Content project={project} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </Screen>
  );
}
