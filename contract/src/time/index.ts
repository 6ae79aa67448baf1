export * from './durations';
export * from './formatter';
export * from './zone';
