/** A closed page runs nothing. */
export const backgroundTask = {
  define(): void {},
  async start(): Promise<void> {},
  async stop(): Promise<void> {},
};
