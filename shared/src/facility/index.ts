export * from './facility-schemas';
