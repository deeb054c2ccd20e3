import { bundleOptions, writeManifest } from '@showfinch/functions/build/bundle';
import { build, type BuildOptions } from 'esbuild';
import { once } from 'node:events';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LOOPBACK, type Addresses } from '../addresses';
import { LOCAL } from '../paths';
import { requirePrerequisites } from '../prerequisites';
import { setCurrentBackend, type Backend } from './backend';
import { logFileOf, spawnEmulators, type EmulatorFolders } from './emulators';
import { freePort } from './ports';
import { untilReady } from './readiness';

export interface RunningBackend extends Backend {
  /** Settles when its last process has ended, for whatever reason. */
  stopped: Promise<void>;
  stop(): Promise<void>;
}

type Folders = Omit<EmulatorFolders, 'temporary'> & { home: string };

export function devBundleOptions(folder: string): BuildOptions {
  return bundleOptions(join(__dirname, 'functions-entry.ts'), folder);
}

/** Starts the emulators, the dev server and the inbox, and makes them the current backend. */
export async function startBackend(
  { host, ports }: Addresses,
  folders: Folders,
): Promise<RunningBackend> {
  const backend: Backend = {
    host,
    bindTo: host === LOOPBACK ? LOOPBACK : '0.0.0.0',
    ports: {
      ...ports,
      smtp: await freePort(),
      functionsEmulator: await freePort(),
      tasks: await freePort(),
    },
    folder: folders.home,
  };
  setCurrentBackend(backend);
  await mkdir(folders.home, { recursive: true });
  await writeManifest(folders.functions, 20);
  await build(devBundleOptions(folders.functions));

  // Workers listen on sockets there, whose paths could be too long inside a deep checkout.
  const temporary = await mkdtemp(join(tmpdir(), 'showfinch-'));
  const cli = await spawnEmulators(backend, { ...folders, temporary });
  const stopped = once(cli, 'exit').then(() => rm(temporary, { recursive: true, force: true }));
  const stop = (): Promise<void> => {
    cli.stdin?.destroy();
    return stopped;
  };
  try {
    await untilReady(backend, cli);
  } catch (error) {
    await stop();
    throw error;
  }
  return { ...backend, stopped, stop };
}

/** An empty backend on free ports. All that it leaves is `.local/last-backend.log`. */
export async function startTestBackend(): Promise<RunningBackend> {
  requirePrerequisites();
  await mkdir(LOCAL, { recursive: true });
  const home = await mkdtemp(join(LOCAL, 'backend-'));
  const ports = {
    auth: await freePort(),
    firestore: await freePort(),
    functions: await freePort(),
    devServer: await freePort(),
  };
  const folders = { home, functions: join(home, 'dist') };
  const backend = await startBackend({ host: LOOPBACK, ports }, folders);
  const stop = async (): Promise<void> => {
    await backend.stop();
    await rename(logFileOf(backend), join(LOCAL, 'last-backend.log'));
    await rm(home, { recursive: true, force: true });
  };
  return { ...backend, stop };
}
