import { setTimeout as pause } from 'node:timers/promises';

type Falsy = false | null | undefined | 0 | '';

/** Asks until the answer is truthy, and gives that answer. An error ends the wait. */
export async function waitFor<Value>(
  ask: () => Value | Falsy | Promise<Value | Falsy>,
  { what = String(ask), timeoutMs = 90_000, everyMs = 100 } = {},
): Promise<Value> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const answer = await ask();
    if (answer) return answer;
    await pause(everyMs);
  }
  throw new Error(`Waited ${timeoutMs / 1000} s in vain for ${what}`);
}
