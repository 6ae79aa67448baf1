export * from './document';
export * from './endpoints';
export * from './problems';
