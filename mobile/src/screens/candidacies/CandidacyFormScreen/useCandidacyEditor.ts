import {
  changesDraft,
  documentsAmong,
  draftSchema,
  submissionSchema,
  type Candidacy,
  type Draft,
  type Submission,
} from '@arengo/contract/candidacies';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSubmitCandidacyMutation } from '../../../api/candidacies.api';
import { showError, showToast } from '../../../helpers/toast';
import { useAppForm, type AppForm } from '../../../hooks/useAppForm';
import { useBusy } from '../../../hooks/useBusy';
import { useSaveDraft } from './useSaveDraft';
import { useUploader, type Uploader } from './useUploader';

const BLANK: Draft = {
  election_type: null,
  constituency: '',
  motivation: '',
  bio: '',
};

export interface CandidacyEditor {
  form: AppForm<Submission, z.output<typeof submissionSchema>>;
  uploader: Uploader;
  saveAndLeave(): void;
  isSaving: boolean;
  hasUnsavedText: boolean;
}

export function useCandidacyEditor(
  saved: Candidacy | undefined,
  onCreated: (id: string) => void,
): CandidacyEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSaveDraft(saved?.id, onCreated);
  const [submit] = useSubmitCandidacyMutation();
  const attachments = saved?.attachments ?? [];
  const documents = documentsAmong(attachments);
  const { election_type, constituency, motivation, bio } = saved ?? BLANK;

  const form = useAppForm({
    schema: z
      .transform((values: Submission) => ({ ...values, ...documents }))
      .pipe(submissionSchema),
    defaultValues: {
      election_type,
      constituency,
      motivation,
      bio,
      ...documents,
    },
    async onSubmit(values) {
      const id = await save();
      await submit({
        params: { id },
        body: draftSchema.parse(values),
      }).unwrap();
      showToast(t('candidacies.form.submitted'));
      navigation.dispatch(StackActions.popTo('Candidacy', { id }));
    },
  });
  const typed = draftSchema.safeParse(useWatch({ control: form.control }));
  const isEdited = !typed.success || changesDraft(saved ?? BLANK, typed.data);

  const [saveAndLeave, isSaving] = useBusy(async () => {
    if (!typed.success) {
      const names = typed.error.issues.map(
        ({ path }) => path[0] as keyof Draft,
      );
      await form.trigger(names, { shouldFocus: true });
      return;
    }
    await save(typed.data);
    showToast(
      t(
        `candidacies.form.${saved?.status === 'needs_info' ? 'editsSaved' : 'draftSaved'}`,
      ),
    );
    navigation.goBack();
  });

  const uploader = useUploader({
    attachedCount: attachments.length,
    candidacyId: save,
    // A phone that is short of memory may close the app behind the picker.
    onPicking() {
      if (isEdited && typed.success) save(typed.data).catch(showError);
    },
  });

  return {
    form,
    uploader,
    saveAndLeave,
    isSaving,
    hasUnsavedText: isEdited && !isSaving && !form.isBusy,
  };
}
