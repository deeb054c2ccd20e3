import { useQuery } from '@tanstack/react-query';
import { useRuntime } from './use-runtime';

const KEY = 'preferences/captions';

interface CaptionsSetting {
  isOn: boolean;
  toggle(): void;
}

/** Whether captions show, remembered on this phone for every recording. */
export function useCaptionsSetting(): CaptionsSetting {
  const { ports, queries } = useRuntime();
  const { data: isOn = false } = useQuery({
    queryKey: [KEY],
    queryFn: async () => (await ports.storage.getItem(KEY)) === 'on',
    staleTime: Infinity,
  });
  return {
    isOn,
    toggle() {
      queries.setQueryData([KEY], !isOn);
      void ports.storage.setItem(KEY, isOn ? 'off' : 'on');
    },
  };
}
