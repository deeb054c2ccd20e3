import { useTranslation } from 'react-i18next';
import { useRuntime } from './use-runtime';
import { useToast } from './use-toast';

/** Copies text and says so. The confirmation is "Link copied" unless another is given. */
export function useCopy(): (text: string, confirmation?: string) => void {
  const { t } = useTranslation();
  const { ports } = useRuntime();
  const toast = useToast();
  return (text, confirmation = t('common.linkCopied')) => {
    ports.clipboard.copy(text);
    toast(confirmation);
  };
}
