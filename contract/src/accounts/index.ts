export * from './appleEndpoints';
export * from './fields';
export * from './preferences';
export * from './problems';
export * from './profileEndpoints';
export * from './registrationEndpoints';
export * from './signInEndpoints';
export * from './user';
