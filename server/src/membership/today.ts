import { dayOf } from '@arengo/contract/time';
import type { Context } from '../platform/context';

export function today({
  clock,
  settings,
}: Pick<Context, 'clock' | 'settings'>): string {
  return dayOf(clock.now(), settings.TIME_ZONE);
}
