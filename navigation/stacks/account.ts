import { AcceptInviteScreen } from '../../screens/auth/AcceptInviteScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { DeleteMyDataScreen } from '../../screens/settings/DeleteMyDataScreen';
import { DeleteOrganizationScreen } from '../../screens/settings/DeleteOrganizationScreen';
import { PersonalDetailsScreen } from '../../screens/settings/PersonalDetailsScreen';
import { RenameOrganizationScreen } from '../../screens/settings/RenameOrganizationScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { InviteFormScreen } from '../../screens/team/InviteFormScreen';
import { MemberScreen } from '../../screens/team/MemberScreen';
import { SmsInviteScreen } from '../../screens/team/SmsInviteScreen';
import { TeamScreen } from '../../screens/team/TeamScreen';
import type { ScreenMap } from '../screen-map';
import type { AuthRoutes } from './auth';

export type AccountRoutes = Pick<AuthRoutes, 'AcceptInvite'> & {
  Team: undefined;
  Member: { memberId: string };
  InviteForm: undefined;
  SmsInvite: { phone: string; smsText: string };
  Settings: undefined;
  PersonalDetails: undefined;
  ChangePassword: undefined;
  DeleteMyData: undefined;
  RenameOrganization: undefined;
  DeleteOrganization: undefined;
};

export const ACCOUNT_SCREENS: ScreenMap<AccountRoutes> = {
  AcceptInvite: AcceptInviteScreen,
  Team: TeamScreen,
  Member: MemberScreen,
  InviteForm: InviteFormScreen,
  SmsInvite: SmsInviteScreen,
  Settings: SettingsScreen,
  PersonalDetails: PersonalDetailsScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteMyData: DeleteMyDataScreen,
  RenameOrganization: RenameOrganizationScreen,
  DeleteOrganization: DeleteOrganizationScreen,
};
