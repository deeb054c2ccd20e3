import { join } from 'node:path';
import { ROOT } from '../../../../dev/paths';
import { postJson } from '../../../../dev/testing/api';
import { aRecording } from '../../../../dev/testing/builders';
import { DeployedBundle, MEDIA_AND_SPEECH } from '../../../../dev/testing/deployed-bundle';
import { devTracesIn } from '../../../../dev/testing/dev-traces';
import { codeSentTo } from '../../../../dev/testing/mail';
import { localServer } from '../../../../dev/testing/server';
import { aUser, uniqueEmail } from '../../../../dev/testing/users';
import { waitFor } from '../../../../dev/testing/wait-for';
import { hosting } from '../../../../firebase.json';

let bundle;
let endpoints;

beforeAll(async () => {
  bundle = new DeployedBundle();
  const { origin } = await bundle.start();
  endpoints = await (await fetch(`${origin}/endpoints`)).json();
});
afterAll(() => bundle.remove());

async function signInOn({ origin }) {
  const email = uniqueEmail();
  await postJson(`${origin}/requestCode`, { data: { email } });
  return postJson(`${origin}/verifyCode`, { data: { email, code: await codeSentTo(email) } });
}

test('the bundle holds no stand-in, test login or emulator address', () => {
  const code = bundle.read('index.js');
  const sources = [...code.matchAll(/^\/\/ (\S+\.ts)$/gm)].map(([, path]) => join(ROOT, path));

  expect(sources).toContain(join(ROOT, 'services/functions/src/index.ts'));
  expect(devTracesIn(code, sources)).toEqual([]);
});

test('every function has its memory, time and concurrency set', () => {
  const sized = endpoints.filter(
    (each) => each.availableMemoryMb && each.timeoutSeconds && each.concurrency,
  );

  expect(sized).toEqual(endpoints);
});

test('the mail and store credentials are bound as secrets', () => {
  const bound = endpoints.map((each) =>
    each.secretEnvironmentVariables.map(({ key }) => key).join(),
  );

  expect([...new Set(bound)]).toEqual(['SMTP_URL,S3_ACCESS_KEY_ID,S3_SECRET_ACCESS_KEY']);
});

test('Hosting passes requests only to functions that exist', () => {
  const targets = hosting.rewrites.map((rewrite) => rewrite.function.functionId);

  expect(endpoints.map(({ name }) => name)).toEqual(expect.arrayContaining(targets));
});

test('a missing setting fails a request, with its name in the log', async () => {
  const instance = await bundle.start({ S3_BUCKET: undefined });

  await postJson(`${instance.origin}/requestCode`, { data: { email: uniqueEmail() } });

  expect(await waitFor(instance.log)).toContain('S3_BUCKET');
});

test('a cold sign-in loads no media, speech or store library', async () => {
  const instance = await bundle.start();

  expect(await signInOn(instance)).toHaveProperty('result.token');

  const loaded = await instance.loadedPackages();
  expect(loaded).toContain('nodemailer');
  expect(loaded).not.toContain('@aws-sdk/client-s3');
  expect(loaded.join()).not.toMatch(MEDIA_AND_SPEECH);
});

test('a cold share page loads no media or speech library', async () => {
  const { shareSlug } = await aRecording(localServer(), await aUser(localServer()));
  const instance = await bundle.start();

  const page = await fetch(`${instance.origin}/sharePage/s/${shareSlug}`);

  expect(await page.text()).toContain('X-Amz-Signature');
  expect((await instance.loadedPackages()).join()).not.toMatch(MEDIA_AND_SPEECH);
});
