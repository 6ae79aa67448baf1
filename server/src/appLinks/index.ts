import { defineEndpoint } from '@arengo/contract/core';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';

const getAppleLinks = defineEndpoint({
  method: 'GET',
  path: '/.well-known/apple-app-site-association',
  summary: 'The iOS app that may open this server’s links',
  access: 'open',
  produces: 'application/json',
});

const getAndroidLinks = defineEndpoint({
  ...getAppleLinks,
  path: '/.well-known/assetlinks.json',
  summary: 'The Android app that may open this server’s links',
});

/** A phone opens a shared link in the app only if the server names that app. Otherwise the web build opens. */
export const appLinksFeature: Feature = {
  routes: [
    route(getAppleLinks, async ({ settings }) => {
      const { APPLE_TEAM_ID, IOS_BUNDLE_ID } = settings;
      const app = {
        appIDs: [`${APPLE_TEAM_ID}.${IOS_BUNDLE_ID}`],
        components: [{ '/': '/app/*' }],
      };
      return JSON.stringify({
        applinks: { details: APPLE_TEAM_ID ? [app] : [] },
      });
    }),

    route(getAndroidLinks, async ({ settings }) => {
      const { ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = settings;
      const app = {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: [ANDROID_CERT_SHA256],
        },
      };
      return JSON.stringify(ANDROID_PACKAGE ? [app] : []);
    }),
  ],
};
