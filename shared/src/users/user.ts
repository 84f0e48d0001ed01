import { z } from 'zod';
import { dashboardLayoutSchema, type DashboardLayout } from '../compliance/dashboard-layout';
import {
  notificationPreferencesSchema,
  type NotificationPreferences,
} from '../reminders/notification-preferences';
import { TEMPERATURE_UNITS, type TemperatureUnit } from '../temperature';
import { phoneSchema } from '../vendors/phone';
import { currentPasswordSchema, organizationNameSchema, personNameSchema } from './auth-schemas';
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

export interface AuthResponse {
  token: string;
  user: User;
}

export const updateProfileSchema = z
  .object({
    name: personNameSchema,
    phone: phoneSchema.nullable(),
    tempUnit: z.enum(TEMPERATURE_UNITS, 'Choose °F or °C'),
    dashboardLayout: dashboardLayoutSchema.nullable(),
    notificationPreferences: notificationPreferencesSchema.partial(),
  })
  .partial();
export type UpdateProfileInput = z.output<typeof updateProfileSchema>;

export const deleteRequestSchema = z.object({ password: currentPasswordSchema });
export type DeleteRequestInput = z.output<typeof deleteRequestSchema>;

export const renameOrganizationSchema = z.object({ name: organizationNameSchema });
export type RenameOrganizationInput = z.output<typeof renameOrganizationSchema>;
