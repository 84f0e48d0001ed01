export * from './conversion';
export * from './format';
export * from './limits';
export * from './parse';
