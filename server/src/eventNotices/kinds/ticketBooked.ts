import { fullName } from '@arengo/contract/accounts';
import { ticketReference } from '@arengo/contract/tickets';
import QRCode from 'qrcode';
import { eventMail, whenAndWhere } from '../eventMail';
import { defineHolderNotice, isHeld } from '../holderNotice';

const TEXTS = {
  en: {
    title: 'You are booked',
    offline: 'Your entry code works offline.',
    seat: (title: string) => `You have a seat at “${title}”.`,
    atTheDoor:
      'Show this code at the door, on paper or in the app. It lets one person in, so keep it to yourself.',
  },
  it: {
    title: 'Prenotazione confermata',
    offline: 'Il codice d’ingresso funziona anche offline.',
    seat: (title: string) => `Hai un posto per «${title}».`,
    atTheDoor:
      'All’ingresso mostra questo codice, stampato o nell’app. Vale per una sola persona, quindi non condividerlo.',
  },
};

const QR_CID = 'entry-code';
// Rows repeat the one above, so PNG's filter 2 suits them. Trying all five would take most of the drawing's time.
const QR_PNG = { scale: 8, rendererOpts: { deflateLevel: 9, filterType: 2 } };

/**
 * It confirms the time and place that the holder knows. If the event has just
 * moved, saying so is left to the change notice, since the edit may yet be undone.
 */
export const ticketBooked = defineHolderNotice({
  name: 'ticket_booked',
  applies: (facts) => isHeld(facts) && facts.event.ends_at > facts.now,
  message: ({ event, told, language, format }) => ({
    title: TEXTS[language].title,
    body: `${event.title}. ${told.city}, ${format.instant(told.starts_at, 'weekdayDateTime')}. ${TEXTS[language].offline}`,
    quietHours: 'ignore',
    staleAt: event.ends_at,
  }),

  async mail(context, facts) {
    const { ticket, event, holder, told, language } = facts;
    const mail = await eventMail(context, facts, [
      TEXTS[language].seat(event.title),
      whenAndWhere(facts, told),
      {
        imageCid: QR_CID,
        caption: `${fullName(holder)}\n${ticketReference(ticket.id)}`,
      },
      TEXTS[language].atTheDoor,
    ]);
    const content = await QRCode.toBuffer(ticket.qr_token, QR_PNG);
    return {
      ...mail,
      attachments: [{ cid: QR_CID, filename: 'ticket.png', content }],
    };
  },
});
