import { spawn, type ChildProcess } from 'node:child_process';
import { closeSync, mkdirSync, openSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { LOOPBACK, PROJECT_ID } from '../addresses';
import { RULES_FILE } from '../paths';
import type { Backend } from './backend';
import { freePort } from './ports';

const SETTINGS = {
  // These two keep the CLI off the network.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // Each request that finds no idle worker starts another, so a burst needs a limit.
  FUNCTIONS_EMULATOR_PARALLEL: '8',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // Otherwise discovery listens on a random port, which can be Metro's.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  JAVA_TOOL_OPTIONS: '-XX:+UseSerialGC -XX:TieredStopAtLevel=1 -Xms64m',
};

export interface EmulatorFolders {
  functions: string;
  temporary: string;
  /** Where Auth and Firestore keep their data between runs, if they do. */
  data?: string;
}

export function logFileOf({ folder }: Backend): string {
  return join(folder, 'emulators.log');
}

async function configOf({ bindTo, ports, folder }: Backend, functions: string): Promise<object> {
  return {
    firestore: { rules: RULES_FILE },
    functions: { source: relative(folder, functions) },
    emulators: {
      auth: { host: bindTo, port: ports.auth },
      firestore: { host: bindTo, port: ports.firestore, websocketPort: await freePort() },
      functions: { host: LOOPBACK, port: ports.functionsEmulator },
      tasks: { host: LOOPBACK, port: ports.tasks },
      eventarc: { host: LOOPBACK, port: await freePort() },
      hub: { host: LOOPBACK, port: await freePort() },
      logging: { host: LOOPBACK, port: await freePort() },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** A CLI profile without the developer's login, and with no message of the day left to fetch. */
function blankProfile(folder: string): string {
  mkdirSync(join(folder, 'configstore'));
  const profile = { motd: { fetched: Date.now() } };
  writeFileSync(join(folder, 'configstore/firebase-tools.json'), JSON.stringify(profile));
  return folder;
}

/** Starts the Firebase CLI around `serve.ts`. All of it stops when its standard input closes. */
export async function spawnEmulators(
  backend: Backend,
  { functions, temporary, data }: EmulatorFolders,
): Promise<ChildProcess> {
  const config = await configOf(backend, functions);
  writeFileSync(join(backend.folder, 'firebase.json'), JSON.stringify(config, null, 2));

  const options = ['--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (data) {
    mkdirSync(data, { recursive: true });
    options.push('--import', data, '--export-on-exit', data);
  }
  const serve = `node --import tsx ${relative(backend.folder, join(__dirname, 'serve.ts'))}`;
  const log = openSync(logFileOf(backend), 'w');
  const cli = spawn('firebase', ['emulators:exec', ...options, serve], {
    cwd: backend.folder,
    env: {
      ...process.env,
      ...SETTINGS,
      TMPDIR: temporary,
      XDG_CONFIG_HOME: blankProfile(temporary),
    },
    stdio: ['pipe', log, log],
    // Ctrl-C must not reach the workers before the CLI has saved its data.
    detached: true,
  });
  closeSync(log);
  return cli;
}
