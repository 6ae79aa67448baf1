import {
  answerDeskTicket,
  closeDeskTicket,
  newSupportMessageSchema,
  supportProblems,
  type DeskTicket,
} from '@arengo/contract/support';
import { Button } from '@mui/material';
import { useState, type ReactNode } from 'react';
import { useNotify } from 'react-admin';
import { isProblem } from '../../api/ApiError';
import { useWrite } from '../../api/hooks';
import { TextField } from '../../forms/fields';
import { Form, FormButtons } from '../../forms/Form';
import { ConfirmSheet } from '../../forms/FormSheet';
import { LeaveGuard } from '../../forms/LeaveGuard';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useTexts } from '../../i18n/language';
import { supportTexts } from './texts';

const OUT_OF_DATE = [
  supportProblems.support_message_unseen,
  supportProblems.support_ticket_closed,
];

interface ReplyFormProps {
  ticket: DeskTicket;
  reload(): unknown;
}

export function ReplyForm({ ticket, reload }: ReplyFormProps): ReactNode {
  const t = useTexts(supportTexts);
  const write = useWrite();
  const notify = useNotify();
  const form = useSchemaForm(newSupportMessageSchema, { body: '' });
  const [isClosing, setClosing] = useState(false);
  const { isDirty } = form.formState;
  const { email } = ticket.person;
  const params = { id: ticket.id };
  const messages_seen = ticket.messages.length;

  // After a lost reply nothing is reloaded, so that trying again is the same write.
  function showWhy(failure: Error): never {
    if (OUT_OF_DATE.some((problem) => isProblem(failure, problem))) reload();
    throw failure;
  }

  async function send({ body }: { body: string }): Promise<void> {
    await write(answerDeskTicket, {
      params,
      body: { body, messages_seen },
    }).catch(showWhy);
    form.reset();
    notify(t.sent);
  }

  return (
    <>
      {(ticket.status !== 'closed' || isDirty) && (
        <Form form={form} onSubmit={send}>
          <TextField
            name="body"
            label={t.reply}
            hint={email ? t.replyHint(email) : t.replyHintNoMail}
            rows={4}
          />
          <FormButtons submit={t.send}>
            <Button
              color="secondary"
              disabled={isDirty}
              onClick={() => setClosing(true)}
            >
              {t.close}
            </Button>
          </FormButtons>
          {isDirty && <LeaveGuard />}
        </Form>
      )}
      {isClosing && (
        <ConfirmSheet
          title={t.closeTitle}
          hint={t.closeHint}
          submit={t.close}
          done={t.closed}
          onSubmit={() =>
            write(closeDeskTicket, { params, body: { messages_seen } }).catch(
              showWhy,
            )
          }
          onClose={() => setClosing(false)}
        />
      )}
    </>
  );
}
