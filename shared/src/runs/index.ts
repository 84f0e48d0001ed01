export * from './answers';
export * from './run';
export * from './run-timing';
export * from './run-flags';
