import type { CandidacyStatus } from '@arengo/contract/candidacies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';
import type { Tone } from '../../constants';

export const STATUS_TONES: Record<CandidacyStatus, Tone> = {
  draft: 'neutral',
  submitted: 'info',
  under_review: 'info',
  needs_info: 'warn',
  accepted: 'good',
  rejected: 'bad',
  withdrawn: 'neutral',
};

export function CandidacyBadge({
  status,
}: {
  status: CandidacyStatus;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`candidacies.statuses.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}
