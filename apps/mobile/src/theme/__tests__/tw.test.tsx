import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { tw } from '../tw';

const SOURCE = join(__dirname, '../..');

/** Leaves out those that are put together from a variable. */
function classesIn(file) {
  const code = readFileSync(join(SOURCE, file), 'utf8').replace(/\$\{.*?\}/g, '$');
  const classes = [...code.matchAll(/\btw`(.*?)`/g)].flatMap(([, list]) => list.split(' '));
  return classes.filter((name) => !name.includes('$'));
}

test('every class that the app names gives a style', () => {
  const files = readdirSync(SOURCE, { recursive: true }).filter((file) =>
    /(?<!test)\.tsx$/.test(file),
  );

  const idle = files.flatMap(classesIn).filter((name) => Object.keys(tw.style(name)).length === 0);

  expect(idle).toEqual([]);
});
