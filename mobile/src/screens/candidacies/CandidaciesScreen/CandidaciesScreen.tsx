import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyCandidaciesInfiniteQuery } from '../../../api/candidacies.api';
import {
  Card,
  EmptyState,
  Fab,
  PagedList,
  Screen,
  Text,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigations/params';
import { itemsOf } from '../../../utils/itemsOf';
import { CandidacyHeadline } from '../CandidacyHeadline';
import { MembersOnlyPanel, useLacksMembership } from '../MembersOnlyPanel';
import { ReviewerNote } from '../ReviewerNote';

export function CandidaciesScreen({
  navigation,
}: ScreenProps<'Candidacies'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const list = useMyCandidaciesInfiniteQuery();
  const lacksMembership = useLacksMembership();
  const start = {
    label: t('candidacies.start'),
    onPress: () => navigation.navigate('CandidacyForm'),
  };

  return (
    <Screen title={t('candidacies.title')} scroll={false}>
      <PagedList
        clearsFab
        query={list}
        header={lacksMembership && <MembersOnlyPanel />}
        renderItem={(candidacy) => (
          <Card
            onPress={() =>
              navigation.navigate('Candidacy', { id: candidacy.id })
            }
          >
            <CandidacyHeadline candidacy={candidacy} />
            <Text variant="small" color="textSoft">
              {t('candidacies.updated', {
                when: format.ago(candidacy.updated_at),
              })}
            </Text>
            {candidacy.status === 'needs_info' && (
              <ReviewerNote note={candidacy.reviewer_note} lines={2} />
            )}
          </Card>
        )}
        empty={
          <EmptyState
            icon="ribbon-outline"
            title={t('candidacies.empty.title')}
            message={t('candidacies.empty.message')}
            action={start}
          />
        }
      />
      {itemsOf(list.currentData).length > 0 && <Fab {...start} />}
    </Screen>
  );
}
