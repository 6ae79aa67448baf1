export * from './endpoints';
export * from './newsPost';
