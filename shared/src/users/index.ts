export * from './auth-schemas';
export * from './invite';
export * from './invite-code';
export * from './member';
export * from './name-confirmation';
export * from './roles';
export * from './user';
