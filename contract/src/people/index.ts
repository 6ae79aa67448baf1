export * from './endpoints';
export * from './lists';
export * from './person';
export * from './statusNames';
