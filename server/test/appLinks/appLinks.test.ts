import { ok, stackForSuite } from '@arengo/test/vitest';
import { describe, expect, test } from 'vitest';

const APPLE = '/.well-known/apple-app-site-association';
const ANDROID = '/.well-known/assetlinks.json';

describe('with both apps named', () => {
  const fingerprint = Array(32).fill('0A').join(':');
  const stack = stackForSuite({
    settings: {
      APPLE_TEAM_ID: 'TEAM',
      IOS_BUNDLE_ID: 'org.example.ios',
      ANDROID_PACKAGE: 'org.example.android',
      ANDROID_CERT_SHA256: fingerprint.toLowerCase(),
    },
  });

  test('iOS is given the app’s links, and not the office’s', async () => {
    expect((await ok(stack.visitor.get(APPLE))).applinks.details).toEqual([
      { appIDs: ['TEAM.org.example.ios'], components: [{ '/': '/app/*' }] },
    ]);
  });

  test('Android is given the app and its certificate', async () => {
    expect(await ok(stack.visitor.get(ANDROID))).toMatchObject([
      {
        target: {
          package_name: 'org.example.android',
          sha256_cert_fingerprints: [fingerprint],
        },
      },
    ]);
  });
});

describe('with neither', () => {
  const stack = stackForSuite({ settings: { APPLE_TEAM_ID: '' } });

  test('no app may open the links', async () => {
    expect((await ok(stack.visitor.get(APPLE))).applinks.details).toEqual([]);
    expect(await ok(stack.visitor.get(ANDROID))).toEqual([]);
  });
});
