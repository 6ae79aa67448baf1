export * from './deskEndpoints';
export * from './endpoints';
export * from './problems';
export * from './supportTicket';
