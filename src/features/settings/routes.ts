import type { ScreenDefinitions } from '../../shared/navigation/routes';
import { DiagnosticsLogScreen } from './screens/DiagnosticsLogScreen';
import { LicensesScreen } from './screens/LicensesScreen';
import { SettingsScreen } from './screens/SettingsScreen';

declare module '../../shared/navigation/routes' {
  interface Routes {
    DiagnosticsLog: undefined;
    Licenses: undefined;
  }
}

export const settingsScreens: ScreenDefinitions = {
  Settings: { component: SettingsScreen },
  DiagnosticsLog: { component: DiagnosticsLogScreen },
  Licenses: { component: LicensesScreen },
};
