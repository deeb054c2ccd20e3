import { fork, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { LOOPBACK, METRO_PORT, PREVIEW_PORT } from './addresses';
import { ROOT } from './paths';

/** A debug build asks Metro for `index`, and must get this one and not the release's. */
const DEBUG_ENTRY = join(ROOT, 'dev/phone');

function start(folder: string, program: string, args: string[]): ChildProcess {
  return fork(join(ROOT, 'node_modules/.bin', program), args, {
    cwd: join(ROOT, folder),
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    execArgv: ['--require', join(__dirname, 'exit-with-parent.cjs')],
  });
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
