import { useCard } from '../../hooks/useCard';

/** Fetches the card at launch and sign-in, so that it is on the phone before its tab is first opened. */
export function KeepCard(): null {
  useCard();
  return null;
}
