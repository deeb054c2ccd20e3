import type { BuildOptions } from 'esbuild';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import root from '../../../package.json';
import workspace from '../package.json';

const { '@showfinch/contracts': _bundled, ...dependencies } = workspace.dependencies;

/** Bundles our own code. Libraries stay packages, so each loads only when it is first used. */
export function bundleOptions(entry: string, folder: string): BuildOptions {
  return {
    entryPoints: [entry],
    outfile: join(folder, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    // `await import()` becomes a late `require`, so no library loads in two module formats.
    supported: { 'dynamic-import': false },
  };
}

/** Writes the `package.json` that Firebase installs and runs the bundle by. */
export async function writeManifest(folder: string, nodeVersion: number): Promise<void> {
  const manifest = {
    name: 'showfinch-functions',
    version: workspace.version,
    private: true,
    main: 'index.js',
    engines: { node: String(nodeVersion) },
    dependencies,
    overrides: root.overrides,
  };
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, 'package.json'), JSON.stringify(manifest, null, 2));
}
