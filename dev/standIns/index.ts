import { startAppleStandIn } from './apple';
import { startMailStandIn } from './mail';
import { startPaymentStandIn } from './payments';
import { startPushStandIn } from './push';
import type { StandInOptions } from './standIn';

const STARTERS = {
  apple: startAppleStandIn,
  mail: startMailStandIn,
  payments: startPaymentStandIn,
  push: startPushStandIn,
};

export type StandIns = {
  [Name in keyof typeof STARTERS]: Awaited<ReturnType<(typeof STARTERS)[Name]>>;
};

export async function startStandIns(
  options: StandInOptions,
): Promise<StandIns> {
  const started = await Promise.all(
    Object.entries(STARTERS).map(async ([name, start]) => [
      name,
      await start(options),
    ]),
  );
  return Object.fromEntries(started) as StandIns;
}
