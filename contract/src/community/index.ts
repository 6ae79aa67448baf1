export * from './endpoints';
export * from './moderationEndpoints';
export * from './post';
export * from './problems';
export * from './safetyEndpoints';
