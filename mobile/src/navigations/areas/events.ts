import type { Area } from '../Area';

export type EventsParams = Record<never, never>;

export const eventsArea: Area<EventsParams> = {
  screens: {},
};
