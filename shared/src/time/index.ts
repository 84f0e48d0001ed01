export * from './calendar';
export * from './format';
export * from './schemas';
export * from './time-zone';
