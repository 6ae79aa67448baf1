import type { ReactElement } from 'react';
import { useMembershipQuery } from '../../../api/membership.api';
import { useCard } from '../../../hooks/useCard';
import type { ScreenProps } from '../../../navigations/params';
import { usePricedYear } from '../usePricedYear';
import { Checkout } from './Checkout';
import { Loading } from './Loading';

export function FeePayment({
  route,
  navigation,
}: ScreenProps<'Payment'>): ReactElement {
  const { id } = route.params;
  const priced = usePricedYear();
  const card = useCard();
  const query = useMembershipQuery({ params: { id } });
  const membership = query.currentData;
  if (!membership) return <Loading query={query} />;

  return (
    <Checkout
      purpose="membership"
      id={id}
      item={priced(membership)}
      isPaid={membership.paid_at !== null}
      reload={card.query.refetch}
      onPaid={() => navigation.popTo('Tabs', { screen: 'Card' })}
    />
  );
}
