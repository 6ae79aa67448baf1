import { getWaiting, type Waiting } from '@arengo/contract/overview';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoCashOutline,
  IoCheckmarkDoneOutline,
  IoCopyOutline,
} from 'react-icons/io5';
import { useRead } from '../../api/hooks';
import { Disc } from '../../components/Disc';
import { Panel } from '../../components/Panel';
import { EmptyState, Loaded } from '../../components/states';
import { useTexts } from '../../i18n/language';
import { TaskLink } from './TaskLink';
import { overviewTexts } from './texts';

const KINDS: Record<keyof Waiting, { Icon: IconType; to: string }> = {
  failing_refunds: { Icon: IoCashOutline, to: '/payments?show=refund_failing' },
  shared_tax_codes: { Icon: IoCopyOutline, to: '/people?show=shared_tax_code' },
};

function WaitingList({ waiting }: { waiting: Waiting }): ReactNode {
  const t = useTexts(overviewTexts);
  const kinds = getWaiting.reply
    .keyof()
    .options.filter((kind) => waiting[kind] > 0);
  if (kinds.length === 0)
    return (
      <EmptyState
        icon={IoCheckmarkDoneOutline}
        tone="good"
        title={t.nothingWaiting}
        hint={t.nothingWaitingHint}
      />
    );
  return kinds.map((kind) => {
    const { Icon, to } = KINDS[kind];
    return (
      <TaskLink
        key={kind}
        to={to}
        title={t.waiting[kind](waiting[kind])}
        disc={
          <Disc tone="warn">
            <Icon />
          </Disc>
        }
      />
    );
  });
}

export function WaitingPanel(): ReactElement {
  const t = useTexts(overviewTexts);
  const query = useRead(getWaiting, {});
  return (
    <Panel title={t.waitingTitle}>
      <Loaded query={query} rows={2}>
        {(waiting) => <WaitingList waiting={waiting} />}
      </Loaded>
    </Panel>
  );
}
