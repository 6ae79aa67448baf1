import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../../components';
import type { ShownQuery } from '../../../hooks/useShownQuery';

/** The screen until it knows what is being paid for: a skeleton, or the error with Retry. */
export function Loading({
  query,
}: {
  query: ShownQuery<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('membership.payment.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
