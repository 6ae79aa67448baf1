import {
  CANDIDACY_LIMITS,
  canBecome,
  candidacyProblems,
  reviewSchema,
  reviewStatusSchema,
  type Candidacy,
} from '@arengo/contract/candidacies';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isApiError } from '../../../api/apiError';
import { useReviewCandidacyMutation } from '../../../api/candidacies.api';
import {
  Button,
  CheckRow,
  DiscardGuard,
  Field,
  FormError,
  ListGroup,
  Sheet,
  TextField,
} from '../../../components';
import { showToast } from '../../../helpers/toast';
import { useAppForm } from '../../../hooks/useAppForm';
import { ChangedMeanwhile } from './ChangedMeanwhile';
import { styles } from './styles';

interface Props {
  candidacy: Candidacy;
  /** The application's version when the sheet was opened. Undefined while it is closed. */
  openedAt: number | undefined;
  onClose: () => void;
}

/** Stays mounted while closed, so that the reviewer can go back to the files and keep their note. */
export function DecisionSheet({
  candidacy,
  openedAt,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { id, version } = candidacy;
  const [review, { error }] = useReviewCandidacyMutation();
  const { control, ...form } = useAppForm({
    schema: reviewSchema,
    defaultValues: { status: undefined, note: '' },
    async onSubmit(decision) {
      Keyboard.dismiss();
      await review({ params: { id }, body: { ...decision, version } }).unwrap();
      form.reset();
      onClose();
      showToast(t('candidacies.review.done'));
    },
  });
  const { field, fieldState } = useController({ control, name: 'status' });
  const choices = reviewStatusSchema.options.filter((status) =>
    canBecome(candidacy.status, status),
  );
  const hasChanged = version !== openedAt && !form.isBusy;
  const cameSecond =
    isApiError(error) &&
    error.code === candidacyProblems.candidacy_changed.code;

  return (
    <>
      <Sheet
        visible={openedAt !== undefined}
        title={t('candidacies.review.title')}
        onClose={() => {
          form.clearErrors();
          onClose();
        }}
        footer={
          <>
            {hasChanged && <ChangedMeanwhile candidacy={candidacy} />}
            {!(hasChanged && cameSecond) && <FormError message={form.error} />}
            {choices.length > 0 && (
              <Button
                write
                label={t('candidacies.review.save')}
                busy={form.isBusy}
                onPress={form.submit}
              />
            )}
          </>
        }
      >
        <Field error={fieldState.error && t('candidacies.review.chooseStatus')}>
          <ListGroup plain>
            {choices.map((status) => (
              <CheckRow
                key={status}
                role="radio"
                title={t(`candidacies.statuses.${status}`)}
                detail={t(`candidacies.review.choices.${status}`)}
                value={field.value === status}
                onChange={() => {
                  field.onChange(status);
                  form.clearErrors('note');
                }}
              />
            ))}
          </ListGroup>
        </Field>
        <TextField
          multiline
          control={control}
          name="note"
          label={t('candidacies.review.note')}
          hint={t('candidacies.review.noteHint')}
          limit={CANDIDACY_LIMITS.note}
          style={styles.note}
        />
      </Sheet>
      <DiscardGuard when={form.hasUnsavedChanges && choices.length > 0} />
    </>
  );
}
