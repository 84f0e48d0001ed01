export * from './notification-preferences';
export * from './reminder';
export * from './reminder-link';
export * from './reminder-recipients';
export * from './reminder-schedule';
export * from './reminder-text';
