import type { ScreenDefinitions } from '../../shared/navigation/routes';
import { AddAccountScreen } from './screens/AddAccountScreen';
import { OrganizationPickerScreen } from './screens/OrganizationPickerScreen';
import { SignInAgainScreen } from './screens/SignInAgainScreen';
import { TokenSignInScreen } from './screens/TokenSignInScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

declare module '../../shared/navigation/routes' {
  interface Routes {
    Welcome: undefined;
    AddAccount: undefined;
    TokenSignIn: undefined;
    SignInAgain: undefined;
    OrganizationPicker: undefined;
  }
}

export const accountScreens: ScreenDefinitions = {
  Welcome: { component: WelcomeScreen, options: { headerShown: false } },
  AddAccount: { component: AddAccountScreen },
  TokenSignIn: { component: TokenSignInScreen },
  SignInAgain: { component: SignInAgainScreen },
  OrganizationPicker: { component: OrganizationPickerScreen },
};
