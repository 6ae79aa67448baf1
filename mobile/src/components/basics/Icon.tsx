import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { colors, type ColorName } from '../../constants';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the text or control beside it carries the meaning. */
export function Icon({
  name,
  size = 22,
  color = 'primary',
}: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
