import {
  CANDIDACY_LIMITS,
  electionTypeSchema,
} from '@arengo/contract/candidacies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField, TextField } from '../../../components';
import type { CandidacyEditor } from './useCandidacyEditor';

export function TextFields({
  form: { control, setFocus },
}: Pick<CandidacyEditor, 'form'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        control={control}
        name="election_type"
        label={t('candidacies.fields.election_type')}
        options={electionTypeSchema.options.map((value) => ({
          value,
          label: t(`candidacies.elections.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="constituency"
        label={t('candidacies.fields.constituency')}
        hint={t('candidacies.form.constituencyHint')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('motivation')}
      />
      <TextField
        multiline
        control={control}
        name="motivation"
        label={t('candidacies.fields.motivation')}
        hint={t('candidacies.form.motivationHint', {
          least: CANDIDACY_LIMITS.leastMotivation,
        })}
        limit={CANDIDACY_LIMITS.motivation}
      />
      <TextField
        multiline
        control={control}
        name="bio"
        label={t('candidacies.fields.bio')}
        hint={t('candidacies.form.bioHint')}
        limit={CANDIDACY_LIMITS.bio}
      />
    </>
  );
}
