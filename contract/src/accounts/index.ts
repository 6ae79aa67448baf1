export * from './endpoints';
export * from './preferences';
export * from './user';
