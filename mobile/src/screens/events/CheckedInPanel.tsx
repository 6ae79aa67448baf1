import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components';
import { useFormat } from '../../hooks/useFormat';

export function CheckedInPanel({ at }: { at: string }): ReactElement {
  const { t } = useTranslation();
  const moment = useFormat().moment(at);
  return (
    <Panel
      tone="good"
      icon="checkmark-circle"
      title={t('events.ticket.checkedIn', { moment })}
    />
  );
}
