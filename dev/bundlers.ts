import { spawn, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { LOOPBACK, METRO_PORT, PREVIEW_PORT } from './addresses';
import { ROOT } from './paths';

/** A debug build asks Metro for `index`, and must get this one and not the release's. */
const DEBUG_ENTRY = join(ROOT, 'dev/phone');

function start(folder: string, program: string, args: string[]): ChildProcess {
  const tool = spawn(program, args, {
    cwd: join(ROOT, folder),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => tool.kill());
  return tool;
}

/** Metro for phones, and Vite for the browser preview. */
export function startBundlers(bindMetroTo: string): ChildProcess[] {
  const metro = [
    'start',
    '--no-interactive',
    `--projectRoot=${DEBUG_ENTRY}`,
    `--host=${bindMetroTo}`,
    `--port=${METRO_PORT}`,
  ];
  const vite = ['--clearScreen=false', `--host=${LOOPBACK}`, `--port=${PREVIEW_PORT}`];
  return [start('apps/mobile', 'react-native', metro), start('dev/preview', 'vite', vite)];
}
