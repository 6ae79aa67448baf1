import { listOffers } from '@arengo/contract/membership';
import type { ReactNode } from 'react';
import { IoCheckmark } from 'react-icons/io5';
import { useRead } from '../../api/hooks';
import { Disc } from '../../components/Disc';
import { Panel } from '../../components/Panel';
import { useTexts } from '../../i18n/language';
import { useOffice } from '../../layout/OfficeContext';
import { TaskLink } from './TaskLink';
import { overviewTexts } from './texts';

/** Shown until a new install has all that people need to register and join. */
export function FirstSteps(): ReactNode {
  const t = useTexts(overviewTexts);
  const { movement } = useOffice();
  const offers = useRead(listOffers, {}).data;
  if (!offers) return null;

  const steps = [
    {
      ...t.steps.details,
      to: '/movement',
      isDone: Boolean(
        movement.contact_email ?? movement.contact_phone ?? movement.address,
      ),
    },
    {
      ...t.steps.notice,
      to: '/movement',
      isDone: movement.privacy_notice !== null,
    },
    {
      ...t.steps.paying,
      to: '/movement',
      isDone:
        movement.takes_online_payments ||
        movement.payment_instructions !== null,
    },
    {
      ...t.steps.fee,
      to: '/memberships/fees',
      isDone: offers.items.length > 0,
    },
  ];
  if (steps.every(({ isDone }) => isDone)) return null;
  return (
    <Panel title={t.setUp}>
      {steps.map(({ title, why, to, isDone }, index) => (
        <TaskLink
          key={title}
          to={to}
          title={title}
          detail={isDone ? t.stepDone : why}
          disc={
            isDone ? (
              <Disc tone="good">
                <IoCheckmark />
              </Disc>
            ) : (
              <Disc>{index + 1}</Disc>
            )
          }
        />
      ))}
    </Panel>
  );
}
