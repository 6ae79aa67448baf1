import { identityFault, type Identity } from '@arengo/contract/membership';
import type { Context } from '../platform/context';
import { invalidField } from '../platform/refusal';
import { today } from './today';

export function checkIdentity(
  context: Pick<Context, 'clock' | 'settings'>,
  identity: Identity,
): void {
  const fault = identityFault(identity, today(context));
  if (fault) throw invalidField(fault.field, fault.text);
}
