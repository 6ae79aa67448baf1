import type { Ticket } from '@arengo/contract/tickets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../api/apiError';
import { useSetTicketRemindersMutation } from '../../api/tickets.api';
import {
  Button,
  CheckRow,
  FormError,
  ListGroup,
  Sheet,
  Text,
} from '../../components';
import { showToast } from '../../helpers/toast';
import { useFormat } from '../../hooks/useFormat';
import { capitalized } from '../../utils/capitalized';
import { TopicOffPanel } from './TopicOffPanel';
import { useReminderChoices } from './useReminderChoices';

interface Props {
  ticket: Ticket;
  onClose: () => void;
}

/** Mounted only while open, so that it always starts from what is saved. */
export function RemindersSheet({ ticket, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { saved, choices } = useReminderChoices(ticket);
  const [reminders, setReminders] = useState(saved);
  const [setTicketReminders, { error }] = useSetTicketRemindersMutation();

  async function save(): Promise<void> {
    const result = await setTicketReminders({
      params: { id: ticket.id },
      body: { reminders },
    });
    if (result.error) return;
    onClose();
    showToast(t('events.reminders.saved'));
  }

  return (
    <Sheet
      visible
      title={t('events.reminders.title')}
      onClose={onClose}
      footer={
        <>
          <FormError message={error && messageOf(error)} />
          <Button write label={t('common.save')} onPress={save} />
        </>
      }
    >
      <TopicOffPanel />
      <ListGroup plain>
        {choices.map(({ reminder, at, hasPassed }) => (
          <CheckRow
            key={reminder}
            title={t(`events.reminders.names.${reminder}`)}
            detail={
              hasPassed
                ? t('events.reminders.passed')
                : capitalized(format.instant(at, 'weekdayDateTime'))
            }
            disabled={hasPassed}
            value={reminders.includes(reminder) && !hasPassed}
            onChange={(isWanted) =>
              setReminders(
                isWanted
                  ? [...reminders, reminder]
                  : reminders.filter((other) => other !== reminder),
              )
            }
          />
        ))}
      </ListGroup>
      <Text variant="small" color="textSoft">
        {t('events.reminders.followEvent')}
      </Text>
    </Sheet>
  );
}
