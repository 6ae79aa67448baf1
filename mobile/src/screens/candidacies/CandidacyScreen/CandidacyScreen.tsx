import { awaitsReview, canBecome } from '@arengo/contract/candidacies';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCandidacyQuery } from '../../../api/candidacies.api';
import { Button, QueryView, Screen } from '../../../components';
import { useUser } from '../../../hooks/useSession';
import { useShownQuery } from '../../../hooks/useShownQuery';
import type { ScreenProps } from '../../../navigations/params';
import { ApplicantActions } from './ApplicantActions';
import { CandidacyView } from './CandidacyView';
import { DecisionSheet } from './DecisionSheet';

/** An application, with its owner's actions or else a reviewer's. */
export function CandidacyScreen({
  route,
}: ScreenProps<'Candidacy'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const query = useCandidacyQuery({ params: { id: route.params.id } });
  const candidacy = useShownQuery(query, false);
  const [decidingAt, setDecidingAt] = useState<number>();
  const isOwn = candidacy?.user_id === user?.id;

  function drawActions(): ReactNode {
    if (!candidacy) return null;
    if (isOwn)
      return (
        canBecome(candidacy.status, 'withdrawn') && (
          <ApplicantActions candidacy={candidacy} />
        )
      );
    return (
      awaitsReview(candidacy.status) && (
        <Button
          write
          label={t('candidacies.review.action')}
          onPress={() => setDecidingAt(candidacy.version)}
        />
      )
    );
  }

  return (
    <Screen
      title={t('candidacies.title')}
      onRefresh={query.refetch}
      footer={drawActions()}
    >
      <QueryView query={query}>
        {(shown) => <CandidacyView candidacy={shown} isOwn={isOwn} />}
      </QueryView>
      {candidacy && !isOwn && (
        <DecisionSheet
          key={candidacy.id}
          candidacy={candidacy}
          openedAt={decidingAt}
          onClose={() => setDecidingAt(undefined)}
        />
      )}
    </Screen>
  );
}
