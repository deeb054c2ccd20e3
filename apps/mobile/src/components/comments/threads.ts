import type { Comment } from '@showfinch/contracts';

/** Threads by their moment, each root before its replies. A deleted root shows only for their sake. */
export function inThreadOrder<Item extends Comment>(comments: readonly Item[]): Item[] {
  const rootsFirst = [...comments].sort(
    (a, b) =>
      a.timestampMs - b.timestampMs ||
      Number(a.parentId !== null) - Number(b.parentId !== null) ||
      a.createdAt - b.createdAt,
  );
  const threads = new Map<string, Item[]>();
  for (const comment of rootsFirst) {
    if (comment.deleted && comment.parentId !== null) continue;
    const rootId = comment.parentId ?? comment.id;
    threads.set(rootId, [...(threads.get(rootId) ?? []), comment]);
  }
  return [...threads.values()].filter((thread) => thread.some(({ deleted }) => !deleted)).flat();
}
