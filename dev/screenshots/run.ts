import { mkdir, readdir } from 'node:fs/promises';
import { join, parse, relative } from 'node:path';
import type { Browser } from 'playwright-core';
import { currentBackend } from '../backend/backend';
import { localServer } from '../backend/local-server';
import { freePort } from '../backend/ports';
import { startTestBackend } from '../backend/start-backend';
import { LOCAL, ROOT } from '../paths';
import { runCommand } from '../run-command';
import { launchChromium } from '../testing/chromium';
import { PHONE, SCREENSHOTS } from './sizes';
import { Stage, type Scenes } from './stage';

type Scene = [name: string, play: Scenes[string]];

/** The scenes named `<file>/<scene>` that hold one of the filters, or all with none. */
async function findScenes(filters: string[]): Promise<Scene[]> {
  const found: Scene[] = [];
  for (const file of await readdir(join(__dirname, 'scenes'))) {
    const { scenes } = (await import(`./scenes/${file}`)) as { scenes: Scenes };
    for (const [name, play] of Object.entries(scenes)) {
      found.push([`${parse(file).name}/${name}`, play]);
    }
  }
  return found.filter(([name]) => !filters.length || filters.some((part) => name.includes(part)));
}

async function servePreview(): Promise<string> {
  const { build, preview } = await import('vite');
  const config = {
    root: join(ROOT, 'dev/preview'),
    logLevel: 'error',
    build: { outDir: join(LOCAL, 'preview'), emptyOutDir: true },
    preview: { port: await freePort() },
  } as const;
  await build(config);
  const { resolvedUrls } = await preview(config);
  return String(resolvedUrls?.local[0]);
}

/** Gives the errors that the scene met. */
async function playScene(browser: Browser, url: string, [name, play]: Scene): Promise<Error[]> {
  const errors: Error[] = [];
  const page = await browser.newPage({
    viewport: PHONE,
    deviceScaleFactor: 2,
    permissions: ['clipboard-write'],
  });
  page.on('pageerror', (error) => errors.push(error));
  page.setDefaultTimeout(45_000);
  await page.addInitScript(`window.backendAddresses = ${JSON.stringify(currentBackend())}`);
  try {
    await page.goto(url);
    await play(new Stage(page, localServer()));
  } catch (error) {
    errors.push(error as Error);
    await page.screenshot({ path: join(SCREENSHOTS, 'failed', `${name}.png`), scale: 'css' });
  }
  await page.close();
  return errors;
}

runCommand(async () => {
  const scenes = await findScenes(process.argv.slice(2));
  if (scenes.length === 0) throw new Error('No scene in dev/screenshots/scenes has that name.');
  await mkdir(SCREENSHOTS, { recursive: true });
  const [backend, url, browser] = await Promise.all([
    startTestBackend(),
    servePreview(),
    launchChromium(),
  ]);

  let failed = 0;
  for (const scene of scenes) {
    const errors = await playScene(browser, url, scene);
    console.log(`${errors.length ? 'FAILED' : 'ok'} ${scene[0]}`, ...errors);
    if (errors.length) failed += 1;
  }

  await Promise.all([browser.close(), backend.stop()]);
  console.log(`The pictures are in ${relative(process.cwd(), SCREENSHOTS)}`);
  if (failed) throw new Error(`${failed} of ${scenes.length} scenes failed.`);
});
