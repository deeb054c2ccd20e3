import { transform } from 'esbuild';
import { execFile } from 'node:child_process';
import { mkdir, readFile, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { LOCAL, ROOT } from '../paths';
import { devTracesIn } from '../testing/dev-traces';

export const PLATFORMS = ['ios', 'android'] as const;
export const MAX_BYTECODE_MB = 6.5;

const run = promisify(execFile);
const FOLDER = join(LOCAL, 'release');
const HERMESC = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  `hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

interface ReleaseBundle {
  bytecodeMb: number;
  devTraces: string[];
}

/** Bundles the release entry and compiles it with Hermes, as Gradle and Xcode do. */
export async function buildRelease(platform: (typeof PLATFORMS)[number]): Promise<ReleaseBundle> {
  await mkdir(FOLDER, { recursive: true });
  const bundle = join(FOLDER, `${platform}.js`);
  const options = [
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
  ];
  const outputs = [`--bundle-output=${bundle}`, `--sourcemap-output=${bundle}.map`];
  await run('react-native', ['bundle', ...options, ...outputs], { cwd: join(ROOT, 'apps/mobile') });
  await run(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bundle}.hbc`,
    bundle,
  ]);

  const { sources } = JSON.parse(await readFile(`${bundle}.map`, 'utf8')) as { sources: string[] };
  // Like Hermes, this drops comments, in which the Firebase SDK gives emulator addresses.
  const { code } = await transform(await readFile(bundle), { minifyWhitespace: true });
  return {
    bytecodeMb: (await stat(`${bundle}.hbc`)).size / 1e6,
    devTraces: devTracesIn(code, sources),
  };
}
