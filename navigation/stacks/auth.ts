import { CreateAccountScreen } from '../../screens/auth/CreateAccountScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { ScreenMap } from '../screen-map';

export type AuthRoutes = {
  SignIn: undefined;
  CreateAccount: undefined;
};

export const AUTH_SCREENS: ScreenMap<AuthRoutes> = {
  SignIn: SignInScreen,
  CreateAccount: CreateAccountScreen,
};
