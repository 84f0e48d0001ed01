import { z } from 'zod';
import { idSchema } from '../common';
import { instantSchema } from '../time';
import { reminderKindSchema, type ReminderEvent } from './reminder';

/** The path of the app link that opens the inbox. */
export const INBOX_LINK_PATH = 'inbox';

/** What a message opens. It is the `data` of a push, so every value is a string. */
export const reminderLinkSchema = z.object({
  createdAt: instantSchema,
  // Each of these is present only when every event of the message has the same value.
  kind: reminderKindSchema.optional(),
  locationId: idSchema.optional(),
  subjectId: idSchema.optional(),
});
export type ReminderLink = z.output<typeof reminderLinkSchema>;

/** The events of one message. */
export type ReminderBatch = [ReminderEvent, ...ReminderEvent[]];

export function isReminderBatch<Event extends ReminderEvent>(
  events: Event[],
): events is [Event, ...Event[]] {
  return events.length > 0;
}

export function createReminderLink(events: ReminderBatch): ReminderLink {
  const [{ createdAt, kind, locationId, subjectId }] = events;
  const link: ReminderLink = { createdAt };
  if (events.every(event => event.kind === kind)) link.kind = kind;
  if (events.every(event => event.locationId === locationId)) link.locationId = locationId;
  if (events.every(event => event.subjectId === subjectId)) link.subjectId = subjectId;
  return link;
}
