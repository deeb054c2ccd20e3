import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { importFiles, type RefusedFile } from '../../capture/import-files';
import { useCopy } from '../../hooks/use-copy';
import { useRuntime } from '../../hooks/use-runtime';
import { useLibraryContext } from '../../hooks/use-session';
import { useToast } from '../../hooks/use-toast';
import type { PickerSource } from '../../ports/pickers';
import { awaitLinks } from '../../uploads/await-links';

/** Picks files, queues them and copies their links. It gives the files that were refused. */
export function useImport(): UseMutationResult<RefusedFile[], Error, PickerSource> {
  const { t } = useTranslation();
  const { ports, queue } = useRuntime();
  const navigation = useNavigation();
  const context = useLibraryContext();
  const copy = useCopy();
  const toast = useToast();

  return useMutation({
    networkMode: 'always',
    async mutationFn(source) {
      const picked = await ports.pickers[source]();
      const { ids, refused } = await importFiles(ports, queue, picked, context);
      if (ids.length === 0) return refused;

      const links = await awaitLinks(queue, ports.clock, ids);
      if (links.length > 0) copy(links.join('\n'), t('imports.copied', { count: links.length }));
      else toast(t('imports.linkFollows', { count: ids.length }));

      if (refused.length === 0 && navigation.isFocused()) navigation.goBack();
      return refused;
    },
  });
}
