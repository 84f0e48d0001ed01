export function ReminderListener() {
  return null;
}
