export * from './category';
export * from './pasted-list';
export * from './recurrence';
export * from './schedule-format';
export * from './schedule-preview';
export * from './starters';
export * from './template';
export * from './template-schemas';
