import { useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { accountScreens } from '../../features/accounts';
import { inboxScreens } from '../../features/inbox';
import { LinkProvider } from '../../features/links';
import { pipelineScreens } from '../../features/pipelines';
import { projectScreens } from '../../features/projects';
import { pullRequestScreens } from '../../features/pullRequests';
import { repoScreens } from '../../features/repos';
import { settingsScreens } from '../../features/settings';
import { sprintScreens } from '../../features/sprints';
import { workItemScreens } from '../../features/workItems';
import type { RouteParams, ScreenDefinitions } from '../../shared/navigation/routes';
import { ProjectHomeScreen } from './ProjectHomeScreen';
import { StackNavigator } from './StackNavigator';
import { useResumedNavigation } from './useResumedNavigation';

const signedInScreens: ScreenDefinitions = {
  ...projectScreens,
  ProjectHome: { component: ProjectHomeScreen },
  ...inboxScreens,
  ...workItemScreens,
  ...sprintScreens,
  ...pipelineScreens,
  ...repoScreens,
  ...pullRequestScreens,
  ...accountScreens,
  ...settingsScreens,
};

export function SignedInNavigator() {
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);
  const resumeProps = useResumedNavigation();

  return (
    <LinkProvider navigator={isReady ? navigationRef : undefined}>
      <StackNavigator
        ref={navigationRef}
        screens={signedInScreens}
        initialRouteName="Projects"
        onReady={() => setIsReady(true)}
        {...resumeProps}
      />
    </LinkProvider>
  );
}
