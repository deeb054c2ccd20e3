/** Gathers the keys asked for in one turn of the event loop into requests of at most `maxSize`. */
export function batched<Value>(
  maxSize: number,
  load: (keys: string[]) => Promise<Record<string, Value>>,
): (key: string) => Promise<Value | null> {
  let open: { keys: string[]; values: Promise<Record<string, Value>> } | null = null;

  async function loadNextTurn(keys: string[]): Promise<Record<string, Value>> {
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    if (open?.keys === keys) open = null;
    return load(keys);
  }

  return async (key) => {
    if (!open || open.keys.length === maxSize) {
      const keys: string[] = [];
      open = { keys, values: loadNextTurn(keys) };
    }
    open.keys.push(key);
    return (await open.values)[key] ?? null;
  };
}
