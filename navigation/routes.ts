import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountRoutes } from './stacks/account';
import type { AuthRoutes } from './stacks/auth';
import type { ComplianceRoutes } from './stacks/compliance';
import type { FacilityRoutes } from './stacks/facility';
import type { LocationRoutes } from './stacks/locations';
import type { LogRoutes } from './stacks/logs';
import type { ReminderRoutes } from './stacks/reminders';
import type { TaskRoutes } from './stacks/tasks';
import type { TemplateRoutes } from './stacks/templates';
import type { VendorRoutes } from './stacks/vendors';

export type TabRoutes = {
  Dashboard: undefined;
  Tasks: undefined;
  Templates: undefined;
  Logs: undefined;
  More: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  FirstLocation: undefined;
} & AccountRoutes &
  AuthRoutes &
  ComplianceRoutes &
  FacilityRoutes &
  LocationRoutes &
  LogRoutes &
  ReminderRoutes &
  TaskRoutes &
  TemplateRoutes &
  VendorRoutes;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
