import {
  listDeskTickets,
  type ListedDeskTicket,
} from '@arengo/contract/support';
import { MINUTE } from '@arengo/contract/time';
import { styled } from '@mui/material';
import type { ReactElement } from 'react';
import { IoHelpBuoyOutline } from 'react-icons/io5';
import { usePagedList } from '../../api/hooks';
import { Chips, useChoice } from '../../components/Chips';
import { DataTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { EmptyState } from '../../components/states';
import { TextLink } from '../../components/TextLink';
import { TwoLines } from '../../components/TwoLines';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import { supportTexts } from './texts';

const linkOf = ({ id }: ListedDeskTicket): string => `/support/${id}`;

const Excerpt = styled('div')({
  display: '-webkit-box',
  overflow: 'hidden',
  overflowWrap: 'anywhere',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: 2,
});

export function DeskPage(): ReactElement {
  const t = useTexts(supportTexts);
  const format = useFormat();
  const show = useChoice('show', ['open', 'answered', 'closed']);
  const list = usePagedList(
    listDeskTickets,
    { query: { status: show.value } },
    () => MINUTE,
  );
  return (
    <Page title={t.area} hint={t.hint}>
      <Chips choice={show} names={t.lists} />
      <Paged
        list={list}
        empty={
          <EmptyState
            icon={IoHelpBuoyOutline}
            title={t.none}
            hint={t.noneHint[show.value]}
          />
        }
      >
        {(tickets) => (
          <DataTable
            label={t.area}
            items={tickets}
            linkOf={linkOf}
            columns={[
              {
                heading: t.from,
                width: 200,
                cell: (ticket) => (
                  <TwoLines
                    main={
                      <TextLink to={linkOf(ticket)}>
                        {ticket.person.first_name} {ticket.person.last_name}
                      </TextLink>
                    }
                    detail={t.topics[ticket.topic]}
                  />
                ),
              },
              {
                heading: t.latest,
                cell: ({ excerpt }) => <Excerpt>{excerpt}</Excerpt>,
              },
              {
                heading: t.when,
                onPhone: 'stacked',
                minor: true,
                width: 190,
                cell: ({ last_message_at }) =>
                  format.instant(last_message_at, 'fullTime'),
              },
            ]}
          />
        )}
      </Paged>
    </Page>
  );
}
