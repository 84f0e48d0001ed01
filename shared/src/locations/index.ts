export * from './location';
export * from './location-deletion';
