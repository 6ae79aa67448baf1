import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCandidacyQuery } from '../../../api/candidacies.api';
import { QueryView, Screen } from '../../../components';
import type { ScreenProps } from '../../../navigations/params';
import { CandidacyForm } from './CandidacyForm';

export function CandidacyFormScreen({
  route,
}: ScreenProps<'CandidacyForm'>): ReactElement {
  // A link to another application must not meet this one's text.
  return <LoadedForm key={route.params?.id} openedId={route.params?.id} />;
}

function LoadedForm({ openedId }: { openedId?: string }): ReactElement {
  const { t } = useTranslation();
  const [id, setId] = useState(openedId);
  const query = useCandidacyQuery(id ? { params: { id } } : skipToken);
  const title = t(
    openedId ? 'candidacies.form.editTitle' : 'candidacies.start',
  );

  return openedId && !query.currentData ? (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  ) : (
    <CandidacyForm title={title} saved={query.currentData} onCreated={setId} />
  );
}
