import { awaitedCode } from '../helpers/awaitedCode';
import { signedIn } from './session.reducer';
import type { Listen } from './store';

export function accountsListeners(listen: Listen): void {
  listen({ actionCreator: signedIn, effect: awaitedCode.forget });
}
