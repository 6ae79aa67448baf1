import { useState, type ComponentProps, type ReactElement } from 'react';
import { SwitchRow } from '../../../components';
import { useBusy } from '../../../hooks/useBusy';
import { useIsOnline } from '../../../hooks/useConnection';

interface Props extends Omit<
  ComponentProps<typeof SwitchRow>,
  'onChange' | 'disabled'
> {
  onChange: (value: boolean) => unknown;
}

/** Moves at the tap, and moves back if the change can't be saved. */
export function PreferenceSwitch({
  value,
  onChange,
  ...row
}: Props): ReactElement {
  const isOnline = useIsOnline();
  const [wanted, setWanted] = useState(value);
  const [toggle, isSaving] = useBusy(() => {
    setWanted(!value);
    return onChange(!value);
  });
  return (
    <SwitchRow
      {...row}
      value={isSaving ? wanted : value}
      disabled={!isOnline}
      onChange={toggle}
    />
  );
}
