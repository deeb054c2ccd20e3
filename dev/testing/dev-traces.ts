import { join, sep } from 'node:path';
import { DEV_ADDRESSES, PROJECT_ID } from '../addresses';
import { ROOT } from '../paths';

const DEV_PORTS = Object.values(DEV_ADDRESSES.ports).join('|');
const TRACES = [
  PROJECT_ID,
  String.raw`[\w.-]+@[a-z.-]+\.test\b`,
  String.raw`(127\.0\.0\.1|localhost|10\.0\.2\.2):(${DEV_PORTS})`,
];

/** Each file of dev/ or of a test, test login and emulator address that a release bundle holds. */
export function devTracesIn(code: string, sourcePaths: string[]): string[] {
  const ours = sourcePaths.filter((path) => !path.includes('node_modules'));
  return [
    ...ours.filter((path) => path.startsWith(join(ROOT, 'dev', sep)) || path.includes('__tests__')),
    ...(code.match(new RegExp(`\\b(${TRACES.join('|')})`, 'g')) ?? []),
  ];
}
