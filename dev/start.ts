// npm run dev -- [--lan]
import type { Server } from '@showfinch/functions/src/core/server';
import { context } from 'esbuild';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { join, relative } from 'node:path';
import { parseArgs } from 'node:util';
import { DEV_ADDRESSES, LOOPBACK, METRO_PORT, originOf, PREVIEW_PORT } from './addresses';
import type { Backend } from './backend/backend';
import { logFileOf } from './backend/emulators';
import { localServer } from './backend/local-server';
import { resumeLostTasks } from './backend/lost-tasks';
import { isFree } from './backend/ports';
import { devBundleOptions, startBackend } from './backend/start-backend';
import { startBundlers } from './bundlers';
import { LOCAL, ROOT } from './paths';
import { requirePrerequisites } from './prerequisites';
import { runCommand } from './run-command';
import { seedDemo, seedTeam } from './seed/seed';
import { DEMO_PEOPLE } from './seed/team';

const FOLDERS = {
  home: join(LOCAL, 'dev'),
  data: join(LOCAL, 'dev/data'),
  // The emulator reloads changed functions, but watches nothing under a folder named with a dot.
  functions: join(__dirname, 'backend/dist'),
};

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new Error('--lan needs this computer to be on a network.');
  return found.address;
}

async function requireFreePorts(): Promise<void> {
  for (const port of [...Object.values(DEV_ADDRESSES.ports), METRO_PORT, PREVIEW_PORT]) {
    if (!(await isFree(port)))
      throw new Error(`Port ${port} is taken. Is Showfinch running already?`);
  }
}

function welcome(backend: Backend): string {
  const logins = Object.values(DEMO_PEOPLE).map(({ email }) => email);
  const { auth, firestore, functions } = backend.ports;
  return `
Showfinch is running. Ctrl-C stops it and keeps its data.

  Preview        http://${LOOPBACK}:${PREVIEW_PORT}
  Test logins    ${logins.join(', ')}, or any new address
  Sign-in codes  ${originOf(backend, 'devServer')}/inbox
  Metro          http://${backend.host}:${METRO_PORT}
  Emulators      ${backend.host}: Auth ${auth}, Firestore ${firestore}, Functions ${functions}
  Server log     ${relative(ROOT, logFileOf(backend))}
`;
}

async function addDemoVideos(server: Server, stop: AbortSignal): Promise<void> {
  const outcome = await seedDemo(server, stop).then(
    () => 'The demo videos are ready.',
    (error: Error) => `The next start adds the rest of the demo videos. ${error.message}`,
  );
  if (!stop.aborted) console.log(outcome);
}

runCommand(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  requirePrerequisites();
  await requireFreePorts();

  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop.abort());
  console.log('Starting the emulators…');
  await (await context(devBundleOptions(FOLDERS.functions))).watch();
  const host = lan ? lanAddress() : LOOPBACK;
  const backend = await startBackend({ ...DEV_ADDRESSES, host }, FOLDERS);
  if (stop.signal.aborted) return backend.stop();

  const bundlers = startBundlers(backend.bindTo);
  const endings = [backend.stopped, ...bundlers.map((bundler) => once(bundler, 'exit'))];
  const timeToStop = Promise.race([once(stop.signal, 'abort'), ...endings]);

  const server = localServer();
  await Promise.all([seedTeam(server), resumeLostTasks(server)]);
  console.log(welcome(backend));
  const seeding = addDemoVideos(server, stop.signal);

  await timeToStop;
  const wasAsked = stop.signal.aborted;
  console.log('\nSaving the data and stopping…');
  for (const bundler of bundlers) bundler.kill();
  if (wasAsked) await seeding;
  await Promise.all([backend.stop(), ...endings]);
  if (!wasAsked) throw new Error(`A server ended. See above, or ${logFileOf(backend)}.`);
});
