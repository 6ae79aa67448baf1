import { firstDayOf, type Offer } from '@arengo/contract/membership';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import type { Priced } from './PriceTag';

/** Words a year of membership alike wherever it is offered or paid for. */
export function usePricedYear(): (offer: Offer) => Priced {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return ({ year, fee_cents, expires_at }) => ({
    title: t('membership.ofYear', { year }),
    detail: t(
      today < firstDayOf(year)
        ? 'membership.validAllYear'
        : 'membership.validUntil',
      { date: format.day(expires_at) },
    ),
    cents: fee_cents,
  });
}
