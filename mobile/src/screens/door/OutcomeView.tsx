import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListState } from '../../door/DoorState';
import { wasLetIn, type Outcome } from '../../door/Outcome';
import { useFormat } from '../../hooks/useFormat';
import { VerdictView, type Wording } from './VerdictView';

interface Props {
  outcome: Outcome;
  list: ListState;
  onDone(): void;
  onUndo(): unknown;
}

export function OutcomeView({
  outcome,
  list,
  onDone,
  onUndo,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    result,
    holder_name: holder,
    checked_in_by_name: name,
    other_event_title: title,
  } = outcome;
  const at = outcome.checked_in_at ?? outcome.scanned_at;
  const time = format.instant(at, 'time');
  const isAmber = result === 'unverified';

  function wording(): Wording {
    switch (result) {
      case 'admitted':
        return {
          colour: 'green',
          title: holder ?? t('door.results.admitted'),
          lines: [t('door.checkedInAt', { time })],
        };
      case 'unverified':
        return {
          colour: 'amber',
          title: t('door.amber.title'),
          lines: [
            t(
              list.kind === 'saved'
                ? 'door.amber.notListed'
                : 'door.amber.noList',
            ),
          ],
        };
      case 'already_checked_in':
        return {
          colour: 'red',
          title: t('door.alreadyAt', { time }),
          holder,
          lines: [
            name && t('door.scannedBy', { name }),
            format.daysFromToday(at) < 0 && format.instant(at, 'weekdayDate'),
          ],
        };
      default:
        return {
          colour: 'red',
          title: t(`door.results.${result}`),
          holder,
          lines: [t(`door.advice.${result}`, { title })],
        };
    }
  }

  return (
    <VerdictView
      key={outcome.scan_id}
      {...wording()}
      note={
        outcome.shown && list.kind === 'saved'
          ? t('door.decidedAlone', { ago: format.ago(list.at) })
          : undefined
      }
      doneLabel={isAmber ? t('door.amber.letIn') : undefined}
      onDone={onDone}
      second={
        wasLetIn(outcome)
          ? {
              label: t(isAmber ? 'door.amber.turnAway' : 'door.undo'),
              onPress: onUndo,
            }
          : undefined
      }
    />
  );
}
