export * from './field-errors';
export * from './field-schemas';
export * from './pagination';
export * from './search';
