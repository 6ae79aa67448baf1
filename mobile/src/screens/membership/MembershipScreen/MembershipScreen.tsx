import { lastDayOf } from '@arengo/contract/membership';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffersQuery } from '../../../api/membership.api';
import { EmptyState, QueryView, Screen } from '../../../components';
import { useCard } from '../../../hooks/useCard';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigations/params';
import { MembershipForm } from './MembershipForm';

export function MembershipScreen({
  navigation,
}: ScreenProps<'Membership'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const offers = useOffersQuery();
  const { query: cardQuery, card, paidYears } = useCard();
  const isRevoked = card?.standing === 'revoked';
  const [first, ...later] =
    offers.currentData?.items.filter(({ year }) => !paidYears.includes(year)) ??
    [];

  if (cardQuery.currentData && first && !isRevoked)
    return <MembershipForm offers={[first, ...later]} />;

  function nothingToBuy(): ReactElement {
    if (isRevoked) {
      return (
        <EmptyState
          tone="bad"
          icon="close-circle-outline"
          title={t('membership.card.wasRevoked')}
          message={t('membership.card.askSupport')}
        />
      );
    }
    return paidYears.length > 0 ? (
      <EmptyState
        tone="good"
        icon="checkmark-circle-outline"
        title={t('membership.form.paidUp')}
        message={t('membership.form.nothingToRenew', {
          date: format.day(lastDayOf(Math.max(...paidYears))),
        })}
        action={{
          label: t('membership.form.showCard'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Card' }),
        }}
      />
    ) : (
      <EmptyState
        icon="time-outline"
        title={t('membership.closed.title')}
        message={t('membership.closed.message')}
      />
    );
  }

  return (
    <Screen title={t('membership.title')}>
      <QueryView<unknown> query={cardQuery.currentData ? offers : cardQuery}>
        {nothingToBuy}
      </QueryView>
    </Screen>
  );
}
