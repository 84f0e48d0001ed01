export * from './document';
export * from './document-status';
