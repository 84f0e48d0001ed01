export * from './attachment';
export * from './attachment-limits';
