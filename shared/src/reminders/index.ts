export * from './notification-preferences';
