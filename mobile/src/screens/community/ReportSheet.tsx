import {
  MAX_REASON_CHARACTERS,
  reasonSchema,
  usualReasonSchema,
  type PostType,
} from '@arengo/contract/community';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useReportPostMutation } from '../../api/community.api';
import {
  Button,
  CheckRow,
  FormError,
  ListGroup,
  Sheet,
  Text,
  TextField,
} from '../../components';
import { showToast } from '../../helpers/toast';
import { useAppForm } from '../../hooks/useAppForm';

interface Props {
  type: PostType;
  id: string;
  onClose: () => void;
}

const CHOICES = [...usualReasonSchema.options, 'other'] as const;

export function ReportSheet({ type, id, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [report] = useReportPostMutation();
  const [choice, setChoice] = useState('');
  const needsWords = choice === 'other';
  const form = useAppForm({
    schema: z.object({ reason: needsWords ? reasonSchema : z.string() }),
    defaultValues: { reason: '' },
    async onSubmit(typed) {
      const reason = needsWords ? typed.reason : choice;
      await report({
        body: { target_type: type, target_id: id, reason },
      }).unwrap();
      onClose();
      showToast(t('community.report.sent'));
    },
  });

  return (
    <Sheet
      visible
      title={t('community.report.title')}
      onClose={onClose}
      footer={
        <>
          {/* In the footer, it stays above the keyboard however small the screen. */}
          {needsWords && (
            <TextField
              autoFocus
              control={form.control}
              name="reason"
              label={t('community.report.ownWords')}
              limit={MAX_REASON_CHARACTERS}
            />
          )}
          <FormError message={form.error} />
          <Button
            write
            label={t('community.report.submit')}
            disabled={!choice}
            busy={form.isBusy}
            onPress={form.submit}
          />
        </>
      }
    >
      <Text color="textSoft">{t('community.report.note')}</Text>
      <ListGroup plain>
        {CHOICES.map((reason) => (
          <CheckRow
            key={reason}
            role="radio"
            title={t(`community.report.reasons.${reason}`)}
            value={reason === choice}
            onChange={() => setChoice(reason)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
