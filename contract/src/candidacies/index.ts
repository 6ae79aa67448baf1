export * from './attachment';
export * from './candidacy';
export * from './endpoints';
export * from './forms';
export * from './problems';
export * from './transitions';
