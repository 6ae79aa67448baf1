export * from './contactDetails';
export * from './endpoints';
export * from './membership';
