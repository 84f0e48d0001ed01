import { z } from 'zod';

/** One switch per delivery channel and one per kind of reminder. */
export const notificationPreferencesSchema = z.object({
  push: z.boolean(),
  email: z.boolean(),
  taskDue: z.boolean(),
  taskOverdue: z.boolean(),
  outOfRange: z.boolean(),
  skippedItem: z.boolean(),
  documentExpiry: z.boolean(),
  serviceDue: z.boolean(),
});
export type NotificationPreferences = z.output<typeof notificationPreferencesSchema>;

export const DEFAULT_NOTIFICATION_PREFERENCES: NotificationPreferences = {
  push: true,
  email: true,
  taskDue: true,
  taskOverdue: true,
  outOfRange: true,
  skippedItem: true,
  documentExpiry: true,
  serviceDue: true,
};
