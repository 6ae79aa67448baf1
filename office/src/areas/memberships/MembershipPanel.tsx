import { fullName } from '@arengo/contract/accounts';
import {
  liftRevocation,
  listOffers,
  revokeMembership,
  spacedCardNumber,
} from '@arengo/contract/membership';
import type { Person } from '@arengo/contract/people';
import type { ReactElement } from 'react';
import { useRead, useWrite } from '../../api/hooks';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { SheetButton } from '../../components/Sheet';
import { TextLink } from '../../components/TextLink';
import { TwoLines } from '../../components/TwoLines';
import { ConfirmSheet } from '../../forms/FormSheet';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import { DeskFeeSheet } from './DeskFeeSheet';
import { StandingBadge } from './StandingBadge';
import { membershipTexts } from './texts';

function Actions({ person }: { person: Person }): ReactElement {
  const t = useTexts(membershipTexts);
  const write = useWrite();
  const offers = useRead(listOffers, {}).data?.items;
  const input = { params: { id: person.id } };
  const paid = person.memberships.filter(
    ({ status }) => status !== 'pending_payment',
  );
  const unpaid =
    offers?.filter(({ year }) => !paid.some((held) => held.year === year)) ??
    [];

  if (paid.some(({ status }) => status === 'revoked')) {
    return (
      <Row>
        <SheetButton
          key="lift"
          sheet={(close) => (
            <ConfirmSheet
              title={t.liftTitle(fullName(person))}
              hint={t.liftHint}
              submit={t.lift}
              done={t.lifted}
              onSubmit={() => write(liftRevocation, input)}
              onClose={close}
            />
          )}
        >
          {t.lift}
        </SheetButton>
      </Row>
    );
  }
  return (
    <Row wrap>
      {offers?.length === 0 && (
        <TextLink to="/memberships/fees">{t.setFee}</TextLink>
      )}
      {unpaid.length > 0 && (
        <SheetButton
          color="primary"
          sheet={(close) => (
            <DeskFeeSheet person={person} offers={unpaid} onClose={close} />
          )}
        >
          {t.record}
        </SheetButton>
      )}
      {paid.length > 0 && (
        <SheetButton
          variant="outlined"
          color="error"
          sheet={(close) => (
            <ConfirmSheet
              title={t.revokeTitle(fullName(person))}
              hint={t.revokeHint}
              submit={t.revoke}
              done={t.revoked}
              danger
              onSubmit={() => write(revokeMembership, input)}
              onClose={close}
            />
          )}
        >
          {t.revoke}
        </SheetButton>
      )}
    </Row>
  );
}

export function MembershipPanel({ person }: { person: Person }): ReactElement {
  const t = useTexts(membershipTexts);
  const format = useFormat();
  const [latest] = person.memberships;
  return (
    <Panel
      title={t.membership}
      hint={
        latest
          ? t.cardNumber(spacedCardNumber(latest.card_number))
          : t.neverJoined
      }
    >
      {person.memberships.map((held) => (
        <Row key={held.id} justify="space-between">
          <TwoLines
            main={held.year}
            detail={
              format.money(held.fee_cents) +
              (held.paid_at
                ? ` · ${format.instant(held.paid_at, 'fullShort')}`
                : '')
            }
          />
          <StandingBadge membership={held} />
        </Row>
      ))}
      <Actions person={person} />
    </Panel>
  );
}
