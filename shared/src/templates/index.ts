export * from './category';
export * from './recurrence';
export * from './template';
export * from './template-schemas';
