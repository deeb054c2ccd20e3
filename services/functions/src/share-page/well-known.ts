import type { Settings } from '../core/server';

/** The file at a path that tells iOS or Android to open share links in the app, if it is set up. */
export function wellKnownFile(path: string, settings: Settings): object | null {
  const { appleAppId, androidPackage, androidCertificate } = settings;
  if (path === '/.well-known/apple-app-site-association' && appleAppId) {
    return { applinks: { details: [{ appIDs: [appleAppId], components: [{ '/': '/s/*' }] }] } };
  }
  if (path === '/.well-known/assetlinks.json' && androidCertificate) {
    const target = {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: [androidCertificate.toUpperCase()],
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  }
  return null;
}
