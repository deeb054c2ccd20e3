// npm run test:acceptance -- ["check 8:"]
import { runCLI } from 'jest';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './paths';
import { runCommand } from './run-command';

const FOLDER = join(ROOT, 'tests/acceptance');

/** Jest would load the whole app for each of the other files, only to pass its tests over. */
function filesMentioning(title: string): string[] {
  return readdirSync(FOLDER)
    .filter((file) => file.includes('.test.'))
    .map((file) => join(FOLDER, file))
    .filter((path) => new RegExp(title, 'i').test(readFileSync(path, 'utf8')));
}

runCommand(async () => {
  const title = process.argv.slice(2).join(' ');
  const noMatch = new Error(`No acceptance check matches "${title}".`);
  const files = filesMentioning(title);
  if (files.length === 0) throw noMatch;

  const { results } = await runCLI(
    { $0: 'jest', _: files, runTestsByPath: true, testNamePattern: title, verbose: true },
    [ROOT],
  );
  if (!results.success) throw new Error('An acceptance check failed.');
  if (results.numPassedTests === 0) throw noMatch;
});
