import { wellKnownFile } from '../well-known';

const APPLE = '/.well-known/apple-app-site-association';
const ANDROID = '/.well-known/assetlinks.json';

test('iOS is told to open share links, and only those, in the app', () => {
  expect(wellKnownFile(APPLE, { appleAppId: 'TEAM.app.showfinch' })).toEqual({
    applinks: { details: [{ appIDs: ['TEAM.app.showfinch'], components: [{ '/': '/s/*' }] }] },
  });
});

test("Android is told the app's package, and its fingerprint in upper case", () => {
  const settings = { androidPackage: 'app.showfinch', androidCertificate: 'ab:01' };

  expect(wellKnownFile(ANDROID, settings)).toMatchObject([
    { target: { package_name: 'app.showfinch', sha256_cert_fingerprints: ['AB:01'] } },
  ]);
});

test.each([APPLE, ANDROID])('%s is absent until its app is set up', (path) => {
  expect(wellKnownFile(path, { appleAppId: null, androidCertificate: null })).toBeNull();
});
