import type { ReplyOf } from '@arengo/contract/core';
import {
  chooseCard,
  standingOn,
  yearsOnOffer,
  type getCard,
  type Membership,
  type Standing,
} from '@arengo/contract/membership';
import { useCardQuery } from '../api/membership.api';
import { useUser } from './useSession';
import type { ShownQuery } from './useShownQuery';
import { useToday } from './useToday';

export type HeldCard = Membership & { standing: Standing };

export interface CardState {
  query: ShownQuery<ReplyOf<typeof getCard>>;
  card?: HeldCard;
  /** The years that are paid and have not been revoked. */
  paidYears: number[];
  /** The years that the person could pay for today. */
  yearsToBuy: number[];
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
  const paidYears = held
    .filter(({ status }) => status === 'active')
    .map(({ year }) => year);
  return {
    query,
    card,
    paidYears,
    yearsToBuy:
      card?.standing === 'revoked'
        ? []
        : yearsOnOffer(today).filter((year) => !paidYears.includes(year)),
    isMember: card?.standing === 'active',
  };
}
