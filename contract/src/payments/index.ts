export * from './endpoints';
export * from './payment';
export * from './problems';
