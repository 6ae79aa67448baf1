import type { Localized } from '@arengo/contract/core';
import { defineNotice, type Wording } from '../notifications/kinds';

// A lock screen is public, so nothing here or in the data tells the status, the note or the place.
const WORDING: Localized<Wording> = {
  en: {
    title: 'Your application has news',
    body: 'Open it to see what has changed.',
  },
  it: {
    title: 'Ci sono novità sulla tua domanda',
    body: 'Aprila per vedere che cosa è cambiato.',
  },
};

export const statusNotice = defineNotice({
  name: 'candidacy_status',
  topic: 'candidacy',
  compose: async (_context, batch) =>
    batch.map(({ language, subjectId }) => ({
      ...WORDING[language],
      data: { candidacy_id: subjectId },
    })),
});
