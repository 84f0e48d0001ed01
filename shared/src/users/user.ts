import { z } from 'zod';
import { dashboardLayoutSchema, type DashboardLayout } from '../compliance/dashboard-layout';
import {
  notificationPreferencesSchema,
  type NotificationPreferences,
} from '../reminders/notification-preferences';
import { TEMPERATURE_UNITS, type TemperatureUnit } from '../temperature';
import { personNameSchema } from './auth-schemas';
import type { Access } from './roles';

/** The signed-in user. */
export interface User extends Access {
  id: string;
  orgId: string;
  organizationName: string;
  name: string;
  email: string;
  phone: string | null;
  tempUnit: TemperatureUnit;
  dashboardLayout: DashboardLayout | null;
  notificationPreferences: NotificationPreferences;
}

/** A coworker. `email` and `phone` are null for a caller who cannot manage the team. */
export interface Member extends Access {
  id: string;
  name: string;
  email: string | null;
  phone: string | null;
}

export interface AuthResponse {
  token: string;
  user: User;
}

export const updateProfileSchema = z
  .object({
    name: personNameSchema,
    tempUnit: z.enum(TEMPERATURE_UNITS, 'Choose °F or °C'),
    dashboardLayout: dashboardLayoutSchema.nullable(),
    notificationPreferences: notificationPreferencesSchema.partial(),
  })
  .partial();
export type UpdateProfileInput = z.output<typeof updateProfileSchema>;
