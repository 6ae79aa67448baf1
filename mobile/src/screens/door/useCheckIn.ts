import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../../api/apiError';
import type { Door } from '../../door/Door';
import type { Outcome, Presented } from '../../door/Outcome';
import { showToast } from '../../helpers/toast';

interface CheckIn {
  /** The result on show. */
  outcome?: Outcome;
  isChecking: boolean;
  check(presented: Presented): Promise<void>;
  dismiss(): void;
  undo(): Promise<void>;
}

export function useCheckIn(door: Door): CheckIn {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<Outcome>();
  const [isChecking, setChecking] = useState(false);

  return {
    outcome,
    isChecking,
    async check(presented) {
      // The last person's green must not stand for this one. As a transition,
      // it is never drawn when the verdict is there at once.
      startTransition(() => {
        setOutcome(undefined);
        setChecking(true);
      });
      try {
        setOutcome(await door.scan(presented));
      } catch (error) {
        showToast(t('door.notRecorded'), {
          detail: isApiError(error) ? error.message : t('door.storageFull'),
          icon: 'alert-circle',
          isError: true,
        });
      } finally {
        setChecking(false);
      }
    },
    dismiss: () => setOutcome(undefined),
    async undo() {
      if (!outcome) return;
      await door.undo(outcome.scan_id);
      setOutcome((shown) => (shown === outcome ? undefined : shown));
      const isAmber = outcome.result === 'unverified';
      const done = t(isAmber ? 'door.amber.turnedAway' : 'door.undone');
      // With the name, since the next person's green may have come under the thumb.
      showToast([done, outcome.holder_name].filter(Boolean).join(': '));
    },
  };
}
