import { useQuery } from '@tanstack/react-query';
import { useRuntime } from './use-runtime';

/** A choice that this phone remembers. Until one is made, it is the first of `choices`. */
export function usePreference<Choice extends string>(
  name: string,
  choices: readonly [Choice, ...Choice[]],
): [Choice, (choice: Choice) => void] {
  const { ports, queries } = useRuntime();
  const key = `preferences/${name}`;
  const { data: saved } = useQuery({
    queryKey: [key],
    queryFn: () => ports.storage.getItem(key),
    staleTime: Infinity,
  });

  function choose(choice: Choice): void {
    queries.setQueryData([key], choice);
    void ports.storage.setItem(key, choice);
  }

  return [choices.find((choice) => choice === saved) ?? choices[0], choose];
}
