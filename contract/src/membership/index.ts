export * from './adminEndpoints';
export * from './contactDetails';
export * from './endpoints';
export * from './identity';
export * from './membership';
export * from './problems';
export * from './year';
