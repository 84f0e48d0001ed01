import { AcceptInviteScreen } from '../../screens/auth/AcceptInviteScreen';
import { CreateAccountScreen } from '../../screens/auth/CreateAccountScreen';
import { EnterInviteCodeScreen } from '../../screens/auth/EnterInviteCodeScreen';
import { EnterResetCodeScreen } from '../../screens/auth/EnterResetCodeScreen';
import { RequestResetCodeScreen } from '../../screens/auth/RequestResetCodeScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { ScreenMap } from '../screen-map';

export type AuthRoutes = {
  SignIn: undefined;
  CreateAccount: undefined;
  EnterInviteCode: undefined;
  AcceptInvite: { code: string };
  RequestResetCode: { email: string };
  EnterResetCode: { email: string };
};

export const AUTH_SCREENS: ScreenMap<AuthRoutes> = {
  SignIn: SignInScreen,
  CreateAccount: CreateAccountScreen,
  EnterInviteCode: EnterInviteCodeScreen,
  AcceptInvite: AcceptInviteScreen,
  RequestResetCode: RequestResetCodeScreen,
  EnterResetCode: EnterResetCodeScreen,
};
