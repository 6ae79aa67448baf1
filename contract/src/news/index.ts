export * from './editorEndpoints';
export * from './endpoints';
export * from './newsPost';
