import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';

export function WhatStays({ years }: { years: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('privacy.stays.title')}>
      <ListRow
        icon="chatbubbles-outline"
        title={t('privacy.stays.posts')}
        detail={t('privacy.stays.postsDetail')}
      />
      <ListRow
        icon="receipt-outline"
        title={t('privacy.stays.payments', { count: years })}
        detail={t('privacy.stays.paymentsDetail')}
      />
    </ListGroup>
  );
}
