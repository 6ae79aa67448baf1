import { z } from 'zod';
import type { Localized } from './language';

/** The one shape of every error. Its texts follow Accept-Language. */
export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

/** A reason to refuse a request, named for the rule that was broken. */
export interface Problem extends Localized {
  code: string;
  status: number;
}

export function defineProblems<Code extends string>(
  entries: Record<Code, Omit<Problem, 'code'>>,
): Record<Code, Problem> {
  return Object.fromEntries(
    Object.entries<Omit<Problem, 'code'>>(entries).map(([code, entry]) => [
      code,
      { ...entry, code },
    ]),
  ) as Record<Code, Problem>;
}

export const problems = defineProblems({
  invalid_input: {
    status: 400,
    en: 'Some details need correcting.',
    it: 'Alcuni dati sono da correggere.',
  },
  unreadable_request: {
    status: 400,
    en: 'The request could not be read.',
    it: 'Non è stato possibile leggere la richiesta.',
  },
  session_invalid: {
    status: 401,
    en: 'Sign in to continue.',
    it: 'Accedi per continuare.',
  },
  forbidden: {
    status: 403,
    en: 'Your account is not allowed to do this.',
    it: 'Il tuo account non è abilitato a questa operazione.',
  },
  not_found: {
    status: 404,
    en: 'This is not available, or no longer exists.',
    it: 'Questo contenuto non è disponibile o non esiste più.',
  },
  edited_meanwhile: {
    status: 409,
    en: 'Someone else changed this while you were editing.',
    it: 'Qualcun altro ha fatto una modifica mentre scrivevi.',
  },
  request_too_large: {
    status: 413,
    en: 'This is too large to send.',
    it: 'Il contenuto è troppo grande per essere inviato.',
  },
  too_many_requests: {
    status: 429,
    en: 'Too many attempts.',
    it: 'Troppi tentativi.',
  },
  server_fault: {
    status: 500,
    en: 'Something went wrong on our side. Try again.',
    it: 'Qualcosa non ha funzionato da parte nostra. Riprova.',
  },
});
