export * from './phone';
export * from './vendor';
