export * from './bookingObstacle';
export * from './changes';
export * from './editorEndpoints';
export * from './endpoints';
export * from './event';
export * from './problems';
export * from './sendingEndpoints';
