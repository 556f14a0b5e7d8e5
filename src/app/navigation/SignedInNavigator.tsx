import { accountScreens } from '../../features/accounts';
import { boardScreens } from '../../features/boards';
import { LinkProvider } from '../../features/links';
import { pipelineScreens } from '../../features/pipelines';
import { projectScreens } from '../../features/projects';
import { pullRequestScreens } from '../../features/pullRequests';
import { repoScreens } from '../../features/repos';
import { settingsScreens } from '../../features/settings';
import { workItemScreens } from '../../features/workItems';
import type { ScreenDefinitions } from '../../shared/navigation/routes';
import { ProjectHomeScreen } from './ProjectHomeScreen';
import { StackNavigator } from './StackNavigator';
import { useResumedNavigation } from './useResumedNavigation';

const signedInScreens: ScreenDefinitions = {
  ...projectScreens,
  ProjectHome: { component: ProjectHomeScreen },
  ...workItemScreens,
  ...boardScreens,
  ...pipelineScreens,
  ...repoScreens,
  ...pullRequestScreens,
  ...accountScreens,
  ...settingsScreens,
};

export function SignedInNavigator() {
  const resumeProps = useResumedNavigation();

  return (
    <LinkProvider>
      <StackNavigator screens={signedInScreens} initialRouteName="Projects" {...resumeProps} />
    </LinkProvider>
  );
}
