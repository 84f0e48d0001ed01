export * from './attachment';
export * from './attachment-limits';
export * from './attachment-references';
