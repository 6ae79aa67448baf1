export * from './endpoints';
export * from './problems';
export * from './reminders';
export * from './ticket';
