import { accountProblems } from '@arengo/contract/accounts';
import { SECOND } from '@arengo/contract/time';
import { Refusal } from '../../platform/refusal';
import type { Settings } from '../../platform/settings';

export const APPLE_ISSUER = 'https://appleid.apple.com';
export const APPLE_TIMEOUT_MS = 5 * SECOND;

export interface AppleSetUp {
  url: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
}

export function appleSetUp({
  APPLE_URL: url,
  IOS_BUNDLE_ID: bundleId,
  APPLE_TEAM_ID: teamId,
  APPLE_KEY_ID: keyId,
  APPLE_PRIVATE_KEY: privateKey,
}: Settings): AppleSetUp | undefined {
  return bundleId && teamId && keyId && privateKey
    ? { url, bundleId, teamId, keyId, privateKey }
    : undefined;
}

export function requireAppleSetUp(settings: Settings): AppleSetUp {
  const apple = appleSetUp(settings);
  if (!apple) throw new Refusal(accountProblems.apple_not_set_up);
  return apple;
}
