import { fullName } from '@arengo/contract/accounts';
import type { Candidacy } from '@arengo/contract/candidacies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';

export function ChangedMeanwhile({
  candidacy: { status, timeline, applicant, updated_at },
}: {
  candidacy: Candidacy;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const latest = timeline.at(-1);
  return (
    <Panel
      tone="bad"
      title={t('candidacies.review.changed', {
        status: t(`candidacies.statuses.${status}`),
      })}
      message={t('candidacies.review.changedBy', {
        name: latest?.reviewer_name ?? fullName(applicant),
        moment: format.moment(latest?.at ?? updated_at),
      })}
    />
  );
}
