export * from './equipment';
export * from './search-page-query';
