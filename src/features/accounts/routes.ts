import type { ScreenDefinitions } from '../../shared/navigation/routes';
import { TokenSignInScreen } from './screens/TokenSignInScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

declare module '../../shared/navigation/routes' {
  interface Routes {
    Welcome: undefined;
    TokenSignIn: undefined;
  }
}

export const accountScreens: ScreenDefinitions = {
  Welcome: { component: WelcomeScreen, options: { headerShown: false } },
  TokenSignIn: { component: TokenSignInScreen },
};
