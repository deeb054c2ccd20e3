// npm run dev -- [--lan]
import { context } from 'esbuild';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { DEV_ADDRESSES, LOOPBACK, METRO_PORT, originOf, PREVIEW_PORT } from './addresses';
import type { Backend } from './backend/backend';
import { logFileOf } from './backend/emulators';
import { isFree } from './backend/ports';
import { devBundleOptions, startBackend } from './backend/start-backend';
import { LOCAL, ROOT } from './paths';
import { requirePrerequisites } from './prerequisites';
import { runCommand } from './run-command';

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

function startTool(folder: string, program: string, args: string[]): ChildProcess {
  const tool = spawn(program, args, {
    cwd: join(ROOT, folder),
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => tool.kill());
  return tool;
}

function startBundlers({ bindTo }: Backend): ChildProcess[] {
  const metro = ['start', '--no-interactive', `--host=${bindTo}`, `--port=${METRO_PORT}`];
  const vite = ['--logLevel=warn', '--strictPort', `--host=${LOOPBACK}`, `--port=${PREVIEW_PORT}`];
  return [startTool('apps/mobile', 'react-native', metro), startTool('dev/preview', 'vite', vite)];
}

function welcome(backend: Backend): string {
  return `
Showfinch is running. Ctrl-C stops it and keeps its data.

  The app in a browser  http://${LOOPBACK}:${PREVIEW_PORT}
  Mail and sign-in codes  ${originOf(backend, 'devServer')}/inbox
`;
}

runCommand(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  requirePrerequisites();
  await requireFreePorts();
  console.log('Starting the emulators…');
  const host = lan ? lanAddress() : LOOPBACK;
  const backend = await startBackend({ ...DEV_ADDRESSES, host }, FOLDERS);

  const stopAsked = new Promise<'asked'>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
      process.on(signal, () => resolve('asked'));
  });
  await (await context(devBundleOptions(FOLDERS.functions))).watch();
  const bundlers = startBundlers(backend);
  const bundlersEnded = bundlers.map((bundler) => once(bundler, 'exit'));
  console.log(welcome(backend));

  const cause = await Promise.race([stopAsked, backend.stopped, ...bundlersEnded]);
  console.log('\nSaving the data and stopping…');
  for (const bundler of bundlers) bundler.kill();
  await Promise.all([backend.stop(), ...bundlersEnded]);
  if (cause !== 'asked') throw new Error(`A server ended. See above, or ${logFileOf(backend)}.`);
});
