import fc from 'fast-check';

export const SEEDED = { seed: 7, numRuns: 300 };

export const range = (startMs, endMs) => ({ startMs, endMs });

/** One or more ranges in order, all ending by `maxMs`. */
export const ranges = (maxMs) =>
  fc.uniqueArray(fc.nat(maxMs), { minLength: 2, maxLength: 12 }).map((moments) => {
    const edges = moments.toSorted((a, b) => a - b);
    return edges.flatMap((ms, index) => (index % 2 === 1 ? range(edges[index - 1], ms) : []));
  });
