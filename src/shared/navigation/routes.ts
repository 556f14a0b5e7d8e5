import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/**
 * The routes that any feature may open. A feature adds its internal routes by augmenting this
 * interface in its own `routes.ts`.
 *
 * On the detail routes, `project` and `repository` hold a name or a GUID, as links provide either.
 */
export interface Routes {
  Projects: undefined;
  ProjectHome: { project: string };
  Settings: undefined;
  WorkItemDetail: { project: string; workItemId: number };
  RunDetail: { project: string; runId: number };
  CommitDetail: { project: string; repository: string; commitId: string };
  PullRequestDetail: { project: string; repository: string; pullRequestId: number };
  PullRequestCreate: { project: string; repository?: string; sourceBranch?: string };
}

/** React Navigation requires a type alias, which an interface does not satisfy. */
export type RouteParams = { [Name in keyof Routes]: Routes[Name] };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<RouteParams, Name>;

export type ScreenDefinitions = {
  [Name in keyof Routes]?: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

export interface ProjectTabProps {
  /** The project's name. */
  project: string;
}

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
