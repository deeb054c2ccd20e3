import { errorMessage } from '../i18n/error-message';
import type { ShareSheet } from '../ports/share-sheet';
import { useRuntime } from './use-runtime';
import { useToast } from './use-toast';

/** Opens the system's share sheet. Call it from no dialog or sheet: iOS can't close one under it. */
export function useShareLink(): ShareSheet['shareLink'] {
  const { shareSheet } = useRuntime().ports;
  const toast = useToast();
  return (link) => shareSheet.shareLink(link).catch((error: unknown) => toast(errorMessage(error)));
}
