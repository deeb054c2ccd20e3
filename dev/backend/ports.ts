import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';
import { LOOPBACK } from '../addresses';

const handedOut = new Set<number>();

export function isFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const probe = createServer();
    probe.once('error', () => resolve(false));
    probe.listen(port, LOOPBACK, () => probe.close(() => resolve(true)));
  });
}

/** It is below the system's own range, where a connection could take it before its server does. */
export async function freePort(): Promise<number> {
  const port = randomInt(20_000, 32_000);
  if (handedOut.has(port)) return freePort();
  handedOut.add(port);
  return (await isFree(port)) ? port : freePort();
}
