import type { ChildProcess } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { functionPath, originOf, PROJECT_ID } from '../addresses';
import { RULES_FILE } from '../paths';
import { waitFor } from '../testing/wait-for';
import type { Backend } from './backend';
import { logFileOf } from './emulators';

async function failure(backend: Backend, what: string): Promise<Error> {
  return new Error(`${what}\n\n${await readFile(logFileOf(backend), 'utf8')}`);
}

async function checkRules(backend: Backend): Promise<void> {
  const url = `${originOf(backend, 'firestore')}/emulator/v1/projects/${PROJECT_ID}:securityRules`;
  const files = [{ content: await readFile(RULES_FILE, 'utf8') }];
  const response = await fetch(url, { method: 'PUT', body: JSON.stringify({ rules: { files } }) });
  if (!response.ok) throw new Error(`firestore.rules is broken: ${await response.text()}`);
}

/** It also starts the first worker, so that the first real call finds one warm. */
async function checkFunctions(backend: Backend): Promise<void> {
  const url = originOf(backend, 'functions') + functionPath('requestCode');
  const response = await fetch(url, { method: 'OPTIONS' });
  if (!response.ok) throw await failure(backend, 'The functions did not load.');
}

/** The CLI says that all is ready even when the rules or the functions are broken. */
export async function untilReady(backend: Backend, cli: ChildProcess): Promise<void> {
  const inbox = `${originOf(backend, 'devServer')}/inbox.json`;
  const isServing = async (): Promise<Response | null> => {
    if (cli.exitCode !== null) throw await failure(backend, 'The emulators did not start.');
    return fetch(inbox, { method: 'HEAD' }).catch(() => null);
  };
  await waitFor(isServing, { what: 'the emulators', timeoutMs: 240_000 });
  await Promise.all([checkRules(backend), checkFunctions(backend)]);
}
