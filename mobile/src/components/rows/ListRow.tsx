import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants';
import { useBusy } from '../../hooks/useBusy';
import { Icon } from '../basics/Icon';
import { Touchable } from '../controls/Touchable';
import { RowBody, type RowProps } from './RowBody';

interface Props extends RowProps {
  onPress?: () => unknown;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
}

export function ListRow({ onPress, trailing, ...row }: Props): ReactElement {
  const [press, isBusy] = useBusy(() => onPress?.());
  if (!onPress) return <RowBody {...row}>{trailing}</RowBody>;

  const hint = isBusy ? (
    <ActivityIndicator aria-hidden color={colors.primary} />
  ) : (
    <Icon name="chevron-forward" size={18} color="muted" />
  );
  // Not `aria-busy`: Android would go on calling a row that has no label "busy".
  return (
    <Touchable disabled={row.disabled || isBusy} onPress={press}>
      <RowBody {...row}>{trailing === undefined ? hint : trailing}</RowBody>
    </Touchable>
  );
}
