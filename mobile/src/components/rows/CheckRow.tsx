import type { ReactElement } from 'react';
import { Icon } from '../basics/Icon';
import { Touchable } from '../controls/Touchable';
import { RowBody, type RowProps } from './RowBody';

interface Props extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  /** `radio` where only one of the rows can be chosen. */
  role?: 'checkbox' | 'radio';
}

export function CheckRow({
  value,
  onChange,
  role = 'checkbox',
  ...row
}: Props): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={value}
      disabled={row.disabled}
      onPress={() => onChange(!value)}
    >
      <RowBody {...row}>
        <Icon
          name={value ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={value ? 'primary' : 'muted'}
        />
      </RowBody>
    </Touchable>
  );
}
