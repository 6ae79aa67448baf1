export * from './doorList';
export * from './endpoints';
export * from './nameSearch';
export * from './scan';
export * from './verdict';
