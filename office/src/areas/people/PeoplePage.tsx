import { fullName } from '@arengo/contract/accounts';
import { spacedCardNumber } from '@arengo/contract/membership';
import { listPeople, type ListedPerson } from '@arengo/contract/people';
import { Box, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { IoPeopleOutline } from 'react-icons/io5';
import { usePagedList } from '../../api/hooks';
import { Badge } from '../../components/Badge';
import { Chips, useChoice } from '../../components/Chips';
import { DataTable, type Column } from '../../components/DataTable';
import { Disc } from '../../components/Disc';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { PersonName, personLink } from '../../components/PersonName';
import { Row } from '../../components/Row';
import { SearchBox, useSearch } from '../../components/SearchBox';
import { EmptyState } from '../../components/states';
import { TwoLines } from '../../components/TwoLines';
import { useTexts } from '../../i18n/language';
import { ON_PHONE, colors } from '../../theme/tokens';
import { StandingBadge } from '../memberships/StandingBadge';
import { RoleBadges } from './RolesPanel';
import { peopleTexts } from './texts';

function Who({ person }: { person: ListedPerson }): ReactElement {
  const t = useTexts(peopleTexts);
  const initials = [person.first_name, person.last_name]
    .map(([letter]) => letter)
    .join('');
  return (
    <Row>
      <Disc>{initials.toUpperCase()}</Disc>
      <TwoLines
        main={
          <Row spacing={0.75} wrap>
            <PersonName id={person.id} name={fullName(person)} />
            {person.shares_tax_code && (
              <Badge tone="warn">{t.show.shared_tax_code}</Badge>
            )}
          </Row>
        }
        detail={person.email}
      />
    </Row>
  );
}

function CardCell({ card }: Pick<ListedPerson, 'card'>): ReactElement {
  const t = useTexts(peopleTexts);
  if (!card)
    return (
      <Typography variant="body2" sx={{ color: colors.muted }}>
        {t.notAMember}
      </Typography>
    );
  return (
    <Row spacing={1} wrap>
      {spacedCardNumber(card.card_number)}
      <StandingBadge membership={card} />
    </Row>
  );
}

export function PeoplePage(): ReactElement {
  const t = useTexts(peopleTexts);
  const show = useChoice('show', ['everyone', 'team', 'shared_tax_code']);
  const search = useSearch('people');
  const list = usePagedList(listPeople, {
    query: { show: show.value, q: search.text },
  });

  const columns: Column<ListedPerson>[] = [
    { heading: t.person, cell: (person) => <Who person={person} /> },
    { heading: t.fields.city, minor: true, cell: ({ city }) => city },
    {
      heading: t.card,
      cell: ({ card }) => (
        <Box sx={{ [ON_PHONE]: { pl: 6.5 } }}>
          <CardCell card={card} />
        </Box>
      ),
    },
    {
      heading: t.roles,
      minor: true,
      cell: ({ roles }) => (
        <RoleBadges roles={roles.filter((role) => role !== 'supporter')} />
      ),
    },
  ];

  return (
    <Page title={t.area}>
      <Row wrap>
        <Chips choice={show} names={t.show} />
        <SearchBox label={t.search} search={search} />
      </Row>
      <Paged
        list={list}
        searched={search.text}
        empty={
          <EmptyState
            icon={IoPeopleOutline}
            title={t.nobody}
            hint={t.nobodyHint}
          />
        }
      >
        {(people) => (
          <DataTable
            label={t.area}
            items={people}
            columns={columns}
            linkOf={({ id }) => personLink(id)}
          />
        )}
      </Paged>
    </Page>
  );
}
