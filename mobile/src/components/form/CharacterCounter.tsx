import { countCharacters } from '@arengo/contract/core';
import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../basics/Text';

interface Props {
  text: string;
  limit: number;
}

export function CharacterCounter({ text, limit }: Props): ReactElement {
  const format = useFormat();
  const count = countCharacters(text.normalize('NFC').trim());
  return (
    <Text
      variant={count > limit ? 'smallStrong' : 'small'}
      color={count > limit ? 'bad' : 'muted'}
    >
      {`${format.count(count)} / ${format.count(limit)}`}
    </Text>
  );
}
