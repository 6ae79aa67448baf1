import { reminderSchema, type Reminder } from '@arengo/contract/accounts';
import { reminderTime, type Ticket } from '@arengo/contract/tickets';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useUser } from '../../hooks/useSession';

interface ReminderChoices {
  /** The ticket's own reminders, or else its holder's usual ones. */
  saved: Reminder[];
  choices: { reminder: Reminder; at: Date; hasPassed: boolean }[];
}

export function useReminderChoices(ticket: Ticket): ReminderChoices {
  const user = useUser();
  const now = useNow();
  const { timeZone } = useFormat();
  return {
    saved: ticket.reminders ?? user?.usual_reminders ?? [],
    choices: reminderSchema.options.map((reminder) => {
      const at = reminderTime(reminder, ticket.event.starts_at, timeZone);
      return { reminder, at, hasPassed: at.getTime() <= now };
    }),
  };
}
