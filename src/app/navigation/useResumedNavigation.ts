import {
  getFocusedRouteNameFromRoute,
  type InitialState,
  type NavigationState,
} from '@react-navigation/native';
import { usePreference } from '../../shared/device';
import type { Routes } from '../../shared/navigation/routes';
import { useIsLaunchScope } from './LaunchScopeProvider';

interface ProjectLocation {
  project: string;
  tab?: string;
}

function toInitialState({ project, tab }: ProjectLocation): InitialState {
  return {
    routes: [{ name: 'Projects' }, { name: 'ProjectHome', params: { project, screen: tab } }],
  };
}

function findProjectLocation(state: NavigationState | undefined): ProjectLocation | undefined {
  const route = state?.routes.findLast(({ name }) => name === 'ProjectHome');
  if (!route) {
    return undefined;
  }
  const { project } = route.params as Routes['ProjectHome'];
  return { project, tab: getFocusedRouteNameFromRoute(route) };
}

/** Returns the container props that store the open project and tab, and reopen them at launch. */
export function useResumedNavigation() {
  const [location, setLocation] = usePreference<ProjectLocation>('lastLocation');
  const isLaunchScope = useIsLaunchScope();

  return {
    initialState: isLaunchScope && location ? toInitialState(location) : undefined,
    onStateChange: (state: NavigationState | undefined) => {
      const nextLocation = findProjectLocation(state);
      if (nextLocation?.project !== location?.project || nextLocation?.tab !== location?.tab) {
        setLocation(nextLocation);
      }
    },
  };
}
