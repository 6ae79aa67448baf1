import { fullName } from '@arengo/contract/accounts';
import { getPerson, type Person } from '@arengo/contract/people';
import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useRead } from '../../api/hooks';
import { Callout } from '../../components/Callout';
import { Columns } from '../../components/Columns';
import { Hero } from '../../components/Hero';
import { Page } from '../../components/Page';
import { PersonName } from '../../components/PersonName';
import { Loaded } from '../../components/states';
import { useTexts } from '../../i18n/language';
import { useIdInAddress } from '../area';
import { MembershipPanel } from '../memberships/MembershipPanel';
import { PaymentList } from '../payments/PaymentList';
import { paymentTexts } from '../payments/texts';
import { DataRightsPanel } from './DataRightsPanel';
import { DetailsPanel } from './DetailsPanel';
import { RoleBadges, RolesPanel } from './RolesPanel';
import { peopleTexts } from './texts';

function PersonRecord({ person }: { person: Person }): ReactElement {
  const t = useTexts(peopleTexts);
  const payments = useTexts(paymentTexts);
  const name = fullName(person);
  return (
    // The tab's title goes into the browser's history, where a name does not belong.
    <Page
      title={t.person}
      back={{ to: '/people', label: t.area }}
      header={
        <Hero kicker={`@${person.username}`} title={name}>
          <RoleBadges roles={person.roles} />
        </Hero>
      }
    >
      {person.same_tax_code.length > 0 && (
        <Callout tone="warn" title={t.sharedTitle}>
          {t.sharedHint}
          {person.same_tax_code.map((other, index) => (
            <span key={other.id}>
              {index > 0 ? ', ' : ' '}
              <PersonName id={other.id} name={fullName(other)} />
            </span>
          ))}
        </Callout>
      )}
      <Columns shares={[6, 5]} from="md">
        <DetailsPanel person={person} />
        <Stack spacing={2.5} sx={{ '& > section': { flexGrow: 1 } }}>
          <MembershipPanel person={person} />
          <RolesPanel person={person} />
        </Stack>
      </Columns>
      <Typography variant="h2" color="primary">
        {payments.area}
      </Typography>
      <PaymentList user_id={person.id} />
      <DataRightsPanel person={person} />
    </Page>
  );
}

export function PersonPage(): ReactElement {
  const query = useRead(getPerson, useIdInAddress());
  return (
    <Loaded query={query}>
      {(person) => <PersonRecord key={person.id} person={person} />}
    </Loaded>
  );
}
