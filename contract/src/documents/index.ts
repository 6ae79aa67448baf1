export * from './document';
export * from './endpoints';
