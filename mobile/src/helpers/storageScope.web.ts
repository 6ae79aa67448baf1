/** A named window or frame keeps its own data, as a separate phone would. */
export const STORAGE_SCOPE = `arengo${window.name && `:${window.name}`}/`;
