export * from './auth-schemas';
export * from './name-confirmation';
export * from './roles';
export * from './user';
