export const STORAGE_SCOPE = 'arengo/';
