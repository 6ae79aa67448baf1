export * from './adminEndpoints';
export * from './endpoints';
export * from './movement';
