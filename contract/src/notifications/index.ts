export * from './deliveryCounts';
export * from './endpoints';
export * from './notice';
export * from './quietHours';
