import {
  createReminderLink,
  describeReminder,
  describeReminderBatch,
  formatTimeOfDay,
  getLocalTime,
  sortByUrgency,
  type ReminderBatch,
  type ReminderTextOptions,
  type TemperatureUnit,
} from '@sidetowel/shared';
import type { ChannelContents } from '../messaging/entities/outbox-message.entity';

// Together these keep a push under the 4 KB that Apple and Google accept.
const MAX_TITLE_LENGTH = 120;
const MAX_PUSH_BODY_LENGTH = 300;

const MAX_MAIL_LIST_LENGTH = 25;

/** Counts code points, because PostgreSQL rejects JSON that holds half of a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

function createTextOptions(tempUnit: TemperatureUnit): ReminderTextOptions {
  return {
    tempUnit,
    formatTime: (instant, timeZone) => formatTimeOfDay(getLocalTime(instant, timeZone)),
  };
}

export function buildPush(events: ReminderBatch, unit: TemperatureUnit): ChannelContents['push'] {
  const { title, body } = describeReminderBatch(events, createTextOptions(unit));
  return {
    title: truncateText(title, MAX_TITLE_LENGTH),
    body: truncateText(body, MAX_PUSH_BODY_LENGTH),
    data: createReminderLink(events),
  };
}

export function buildMail(
  events: ReminderBatch,
  unit: TemperatureUnit,
  inboxUrl: string,
): ChannelContents['mail'] {
  const options = createTextOptions(unit);
  const list = sortByUrgency(events)
    .slice(0, MAX_MAIL_LIST_LENGTH)
    .map(event => {
      const { title, body } = describeReminderBatch([event], options);
      const { severity } = describeReminder(event, options);
      return { title, detail: body, isUrgent: severity === 'urgent' };
    });
  const hasOneLocation = createReminderLink(events).locationId !== undefined;
  return {
    subject: truncateText(describeReminderBatch(events, options).title, MAX_TITLE_LENGTH),
    heading: `Needs attention at ${hasOneLocation ? events[0].locationName : 'your locations'}`,
    paragraphs:
      list.length < events.length
        ? [`Here are the first ${list.length} of ${events.length}. The rest are in the app.`]
        : [],
    list,
    button: { label: 'Open Sidetowel', url: inboxUrl },
    footer:
      'The button opens the app on your phone. Choose which reminders you get under Settings, then Notifications.',
  };
}
