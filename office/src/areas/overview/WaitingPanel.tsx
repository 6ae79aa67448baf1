import { getWaiting, type Waiting } from '@arengo/contract/overview';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoCashOutline,
  IoCheckmarkDoneOutline,
  IoCopyOutline,
  IoFlagOutline,
  IoHelpBuoyOutline,
  IoRibbonOutline,
} from 'react-icons/io5';
import { useRead } from '../../api/hooks';
import { Disc } from '../../components/Disc';
import { Panel } from '../../components/Panel';
import { EmptyState, Loaded } from '../../components/states';
import { useTexts } from '../../i18n/language';
import { TaskLink } from './TaskLink';
import { overviewTexts } from './texts';

interface Kind {
  Icon: IconType;
  to: string;
  /** Who does this work, where it is done in the app. */
  doneBy?: 'moderators' | 'reviewers';
}

const TEAM = '/people?show=team';

const KINDS: Record<keyof Waiting, Kind> = {
  support_tickets: { Icon: IoHelpBuoyOutline, to: '/support' },
  failing_refunds: { Icon: IoCashOutline, to: '/payments?show=refund_failing' },
  shared_tax_codes: { Icon: IoCopyOutline, to: '/people?show=shared_tax_code' },
  reported_posts: { Icon: IoFlagOutline, to: TEAM, doneBy: 'moderators' },
  candidacies: { Icon: IoRibbonOutline, to: TEAM, doneBy: 'reviewers' },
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
    const { Icon, to, doneBy } = KINDS[kind];
    return (
      <TaskLink
        key={kind}
        to={to}
        title={t.waiting[kind](waiting[kind])}
        detail={doneBy && t.doneBy[doneBy]}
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
