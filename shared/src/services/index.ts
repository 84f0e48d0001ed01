export * from './service';
export * from './service-category';
export * from './service-status';
