import type { User } from '@arengo/contract/accounts';
import { planReminders, wordReminder } from '@arengo/contract/tickets';
import { createFormatter } from '@arengo/contract/time';
import { selectTimeZone } from '../api/movement.api';
import {
  selectNoticeStatus,
  selectPushPermission,
} from '../api/notifications.api';
import { receivedAtOf } from '../api/receivedAtOf';
import { serverClock } from '../api/serverClock';
import { selectMyTickets } from '../api/tickets.api';
import { backgroundTask } from '../helpers/backgroundTask';
import { currentLanguage, i18n } from '../i18n';
import type { AppThunk, RootState } from '../reducers/store';
import type { ScheduledMessage } from '../services/PushService';
import { itemsOf } from '../utils/itemsOf';
import { mayRemind } from '../utils/tickets';
import { inTurn, ledger } from './ledger';
import { keyOf } from './messages';

// iOS keeps 64 for an app.
const MOST_SCHEDULED = 60;

/** Those that are due, which the system may still owe, and the nearest of those to come. */
function remindersOf(state: RootState, holder: User): ScheduledMessage[] {
  const { data, fulfilledTimeStamp } = selectMyTickets(state);
  const timeZone = selectTimeZone(state);
  const language = currentLanguage();
  const format = createFormatter(language, timeZone);
  const now = serverClock.now();
  const lastChecked = i18n.t('notifications.lastChecked', {
    moment: format.instant(
      serverClock.fromPhoneTime(
        receivedAtOf({ currentData: data, fulfilledTimeStamp }),
      ),
      'weekdayDateTime',
    ),
  });

  const planned = itemsOf(data)
    .filter((ticket) => mayRemind(ticket, now))
    .flatMap((ticket) =>
      planReminders(ticket, holder, timeZone).map(({ at }) => ({
        ticket,
        at: at.getTime(),
      })),
    )
    .sort((one, other) => one.at - other.at);
  const due = planned.filter(({ at }) => at <= now);

  return planned.slice(0, due.length + MOST_SCHEDULED).map(({ ticket, at }) => {
    const { title, body } = wordReminder(ticket.event, language, format);
    return {
      title,
      body: `${body} ${lastChecked}`,
      at: serverClock.toPhoneTime(at),
      data: {
        kind: 'event_reminder',
        topic: 'events',
        ticket_id: ticket.id,
        reminder_at: new Date(at).toISOString(),
      },
    };
  });
}

/**
 * Puts the phone on duty or takes it off, as the server last said, and makes
 * its schedule agree with the tickets. What it does not know yet changes nothing.
 */
export function syncReminders(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { push }) =>
    inTurn(async () => {
      const state = getState();
      const { user } = state.session;
      const owner = selectNoticeStatus(state).data?.reminder_owner;
      const permission = selectPushPermission(state).data;
      if (!user || !owner || !permission) return;

      if (owner === 'server' || permission !== 'granted') {
        await push.schedule([]);
        await ledger.update({ onDutySince: undefined });
        return backgroundTask.stop();
      }

      const { onDutySince, told = [] } = await ledger.read();
      if (!onDutySince) await ledger.update({ onDutySince: serverClock.now() });
      if (selectMyTickets(state).data || !user.notif_prefs.events)
        await push.schedule(
          remindersOf(state, user).filter(
            ({ data }) => !told.includes(keyOf(data)),
          ),
        );
      await backgroundTask.start();
    });
}
