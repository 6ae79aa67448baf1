import { standingOn, type Standing } from '@arengo/contract/membership';
import { STATUS_NAMES, type HeldMembership } from '@arengo/contract/people';
import { dayOf } from '@arengo/contract/time';
import type { ReactElement } from 'react';
import { serverNow } from '../../api/serverClock';
import { Badge } from '../../components/Badge';
import { useTexts } from '../../i18n/language';
import { useOffice } from '../../layout/OfficeContext';
import type { Tone } from '../../theme/tokens';

const TONES: Record<Standing, Tone> = {
  active: 'good',
  coming: 'info',
  pending_payment: 'warn',
  expired: 'plain',
  revoked: 'bad',
};

export function StandingBadge({
  membership,
}: {
  membership: HeldMembership;
}): ReactElement {
  const names = useTexts(STATUS_NAMES);
  const standing = standingOn(
    membership,
    dayOf(serverNow(), useOffice().movement.time_zone),
  );
  return <Badge tone={TONES[standing]}>{names.membership[standing]}</Badge>;
}
