import { fullName } from '@arengo/contract/accounts';
import {
  listUnreachedHolders,
  type UnreachedHolder,
} from '@arengo/contract/events';
import { Button, Link, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { usePagedList } from '../../api/hooks';
import { ButtonRow } from '../../components/ButtonRow';
import { DataTable } from '../../components/DataTable';
import { Paged } from '../../components/Paged';
import { Sheet } from '../../components/Sheet';
import { EmptyState } from '../../components/states';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/language';
import { eventTexts } from './texts';

function Contacts({ phone, email }: UnreachedHolder): ReactElement {
  const t = useTexts(eventTexts);
  return (
    <Stack spacing={1} sx={{ alignItems: 'flex-start' }}>
      {phone && <Link href={`tel:${phone}`}>{phone}</Link>}
      {email && <Link href={`mailto:${email}`}>{email}</Link>}
      {!phone && !email && t.noContacts}
    </Stack>
  );
}

export function UnreachedSheet({
  id,
  onClose,
}: {
  id: string;
  onClose(): void;
}): ReactElement {
  const t = useTexts(eventTexts);
  const common = useTexts(commonTexts);
  const list = usePagedList(listUnreachedHolders, {
    params: { id },
    query: {},
  });
  return (
    <Sheet title={t.unreached} onClose={onClose}>
      <Paged
        list={list}
        empty={
          <EmptyState
            icon={IoCheckmarkDoneOutline}
            tone="good"
            title={t.allReached}
            hint={t.allReachedHint}
          />
        }
      >
        {(holders) => (
          <>
            <Typography color="textSecondary">{t.unreachedHint}</Typography>
            <DataTable
              label={t.unreached}
              items={holders}
              columns={[
                {
                  heading: t.name,
                  cell: (holder) => <b>{fullName(holder)}</b>,
                },
                {
                  heading: t.contacts,
                  cell: (holder) => <Contacts {...holder} />,
                },
              ]}
            />
          </>
        )}
      </Paged>
      <ButtonRow>
        <Button color="secondary" onClick={onClose}>
          {common.goBack}
        </Button>
      </ButtonRow>
    </Sheet>
  );
}
