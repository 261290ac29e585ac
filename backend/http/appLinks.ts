import type { Hono } from 'hono';
import type { Settings } from '../settings';
import { jsonAnswer, toResponse } from './answers';
import type { Env } from './api';

/** Names the school's own phone apps, so that a phone hands sign-in links to them and to no other app. */
export function mountAppLinks(app: Hono<Env>, settings: Settings): void {
  const { IOS_APP_ID, ANDROID_APP_ID, ANDROID_CERT_SHA256 } = settings;
  const details = IOS_APP_ID ? [{ appIDs: [IOS_APP_ID], components: [{ '/': '/sign-in' }] }] : [];
  const target = {
    namespace: 'android_app',
    package_name: ANDROID_APP_ID,
    sha256_cert_fingerprints: [ANDROID_CERT_SHA256],
  };
  const statements = ANDROID_APP_ID
    ? [{ relation: ['delegate_permission/common.handle_all_urls'], target }]
    : [];

  app.get('/.well-known/apple-app-site-association', () =>
    toResponse(jsonAnswer(JSON.stringify({ applinks: { details } }))),
  );
  app.get('/.well-known/assetlinks.json', () => toResponse(jsonAnswer(JSON.stringify(statements))));
}
