export * from './endpoints';
export * from './membership';
