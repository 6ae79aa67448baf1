import type { ReplyOf } from '@arengo/contract/core';
import {
  chooseCard,
  standingOn,
  type getCard,
  type Membership,
  type Standing,
} from '@arengo/contract/membership';
import { useCardQuery } from '../api/membership.api';
import { useUser } from './useSession';
import type { ShownQuery } from './useShownQuery';
import { useToday } from './useToday';

export interface CardState {
  query: ShownQuery<ReplyOf<typeof getCard>>;
  card?: Membership & { standing: Standing };
  /** The years that are paid and have not been revoked. */
  paidYears: number[];
  /** Holds a card that covers today. */
  isMember: boolean;
}

/** The person's card as it stands today, however long ago it was saved. */
export function useCard(): CardState {
  const query = useCardQuery(undefined, { skip: !useUser() });
  const today = useToday();
  const { card: saved, renewal } = query.currentData ?? {};
  const held = [saved, renewal].filter((membership) => !!membership);
  const chosen = chooseCard(held, today);
  const card = chosen && { ...chosen, standing: standingOn(chosen, today) };
  return {
    query,
    card,
    paidYears: held
      .filter(({ status }) => status === 'active')
      .map(({ year }) => year),
    isMember: card?.standing === 'active',
  };
}
