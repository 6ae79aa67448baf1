export * from './endpoints';
export * from './movement';
