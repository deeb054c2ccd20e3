import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../paths';

export const APP = join(ROOT, 'apps/mobile');
export const IOS = join(APP, 'ios');
export const ANDROID_MAIN = join(APP, 'android/app/src/main');

/** Runs React Native's command line in the app's folder, and gives what it prints. */
export function reactNative(...args: string[]): string {
  const cli = join(ROOT, 'node_modules/.bin/react-native');
  try {
    return execFileSync(cli, args, { cwd: APP, encoding: 'utf8' });
  } catch (error) {
    throw new Error(`react-native ${args[0]} failed:\n${(error as { stdout: string }).stdout}`);
  }
}

export function filesUnder(folder: string, pattern: RegExp): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => pattern.test(path))
    .map((path) => join(folder, path));
}
