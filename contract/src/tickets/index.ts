export * from './endpoints';
export * from './ticket';
