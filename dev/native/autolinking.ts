import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../paths';
import { APP, reactNative } from './app';

const PLATFORMS = ['ios', 'android'] as const;

type ByPlatform = Record<(typeof PLATFORMS)[number], object | null>;

interface Config {
  project: ByPlatform;
  dependencies: Record<string, { platforms: ByPlatform }>;
}

/** Both projects must be found, and every library with native code linked into both. */
export function autolinkingFaults(): string[] {
  const config = JSON.parse(reactNative('config')) as Config;
  const manifest = readFileSync(join(APP, 'package.json'), 'utf8');
  const { dependencies } = JSON.parse(manifest) as { dependencies: object };
  const nativeLibraries = Object.keys(dependencies).filter((name) =>
    existsSync(join(ROOT, 'node_modules', name, 'android')),
  );

  return PLATFORMS.flatMap((platform) => {
    if (!config.project[platform]) return [`Autolinking finds no ${platform} project.`];
    return nativeLibraries
      .filter((name) => !config.dependencies[name]?.platforms[platform])
      .map((name) => `${name} is not linked on ${platform}.`);
  });
}
