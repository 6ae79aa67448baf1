import type { Endpoint } from '@arengo/contract/core';
import { HOUR, MINUTE } from '@arengo/contract/time';
import { route, type Handler, type Route } from '../platform/http/route';
import { spend, type RateLimit } from '../platform/rateLimit';

/** Mail that a stranger can cause, counted by the address typed whether or not it has an account. */
export const MAIL_PER_ADDRESS: RateLimit = {
  name: 'account mail',
  allowed: 12,
  perMs: HOUR,
};

/** Enough for a hall of 3,000 who all sign in through one router. */
export const CALLS_PER_NETWORK: RateLimit = {
  name: 'sign-in calls',
  allowed: 10_000,
  perMs: 15 * MINUTE,
};

/** A route that anyone may call, limited by the network address that calls it. */
export function signedOutRoute<E extends Endpoint>(
  endpoint: E,
  handler: Handler<NoInfer<E>>,
): Route {
  return route(endpoint, async (context, call) => {
    await spend(context, CALLS_PER_NETWORK, call.request.ip);
    return handler(context, call);
  });
}
