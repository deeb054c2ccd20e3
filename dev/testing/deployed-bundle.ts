import { execFileSync, fork } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { PROJECT_ID, LOOPBACK, originOf } from '../addresses';
import { currentBackend } from '../backend/backend';
import { ROOT } from '../paths';

/** One cold instance of the deployed functions. `${origin}/${name}` reaches each of them. */
interface Instance {
  origin: string;
  /** What it has written to its log. */
  log(): string;
  loadedPackages(): Promise<string[]>;
}

export const MEDIA_AND_SPEECH = /sharp|heic|sherpa|wink|llama|moonshine|vad-web/;

function operatorSettings(): NodeJS.ProcessEnv {
  const backend = currentBackend();
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${backend.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${backend.ports.auth}`,
    SHARE_ORIGIN: originOf(backend, 'devServer'),
    MAIL_FROM: 'hello@example.test',
    SMTP_URL: `smtp://${LOOPBACK}:${backend.ports.smtp}`,
    S3_ENDPOINT: originOf(backend, 'devServer'),
    S3_BUCKET: 'showfinch',
    S3_ACCESS_KEY_ID: 'key',
    S3_SECRET_ACCESS_KEY: 'secret',
  };
}

/** The production bundle, outside the checkout, with only the packages that its manifest names. */
export class DeployedBundle {
  private readonly folder = mkdtempSync(join(tmpdir(), 'showfinch-deployed-'));
  private readonly instances: ReturnType<typeof fork>[] = [];

  constructor() {
    execFileSync('npm', ['run', 'build:functions', '--', this.folder], {
      cwd: ROOT,
      stdio: 'pipe',
    });
    const { dependencies } = JSON.parse(this.read('package.json')) as { dependencies: object };
    for (const name of Object.keys(dependencies)) {
      const link = join(this.folder, 'node_modules', name);
      mkdirSync(dirname(link), { recursive: true });
      symlinkSync(join(ROOT, 'node_modules', name), link);
    }
    copyFileSync(join(__dirname, 'bundle-host.cjs'), join(this.folder, 'host.cjs'));
  }

  read(file: string): string {
    return readFileSync(join(this.folder, file), 'utf8');
  }

  /** Starts it against the current backend's emulators and inbox. */
  async start(changedSettings: NodeJS.ProcessEnv = {}): Promise<Instance> {
    const env = { ...operatorSettings(), ...changedSettings };
    const child = fork('host.cjs', { cwd: this.folder, env, execArgv: [], silent: true });
    this.instances.push(child);
    let log = '';
    child.stdout?.resume();
    child.stderr?.on('data', (text: Buffer) => (log += text));
    const [origin] = await Promise.race([once(child, 'message'), once(child, 'close')]);
    if (typeof origin !== 'string') throw new Error(`The bundle did not load:\n${log}`);
    return {
      origin,
      log: () => log,
      loadedPackages: async () => (await fetch(`${origin}/loaded`)).json(),
    };
  }

  remove(): void {
    for (const instance of this.instances) instance.kill();
    rmSync(this.folder, { recursive: true });
  }
}
