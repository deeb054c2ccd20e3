import { Readable } from 'node:stream';

/** Maps the items in order, working on at most `concurrency` of them at a time. */
export function inParallel<Item, Result>(
  items: readonly Item[],
  concurrency: number,
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  return Readable.from(items).map(work, { concurrency }).toArray();
}
