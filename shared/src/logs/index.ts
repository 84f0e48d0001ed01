export * from './log-entry';
export * from './reading';
