export * from './task';
export * from './task-group';
export * from './task-schemas';
export * from './task-status';
