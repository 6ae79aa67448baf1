import type { Localized } from '@arengo/contract/core';
import { getReturnPage } from '@arengo/contract/payments';
import { readMovement } from '../movement/readMovement';
import { route } from '../platform/http/route';
import { letterHtml } from '../platform/mail/letter';

const WAYS_BACK = {
  // No screen has this address, so the app comes forward just as it was left.
  app: 'arengo://checkout-closed',
  web: '/app/',
};

const TEXTS: Localized<Record<'heading' | 'body' | 'button', string>> = {
  en: {
    heading: 'You can close this page',
    body: 'Arengo shows how your payment went as soon as the bank has answered.',
    button: 'Back to Arengo',
  },
  it: {
    heading: 'Puoi chiudere questa pagina',
    body: 'Arengo ti mostra l’esito del pagamento appena la banca risponde.',
    button: 'Torna ad Arengo',
  },
};

/** It claims no outcome: anyone can open it, and only the gateway knows. */
export const returnPageRoute = route(
  getReturnPage,
  async (context, { query, reply, ...call }) => {
    const language = query.language ?? call.language;
    const { heading, body, button } = TEXTS[language];
    reply.header(
      'content-security-policy',
      "default-src 'none'; style-src 'unsafe-inline'",
    );
    return letterHtml({
      language,
      from: (await readMovement(context)).name,
      heading,
      blocks: [body, { button, url: WAYS_BACK[query.to] }],
    });
  },
);
