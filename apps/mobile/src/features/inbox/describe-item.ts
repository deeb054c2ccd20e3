import type { InboxItem } from '@showfinch/contracts';
import { i18n } from '../../i18n';

interface Description {
  /** Who did what. */
  headline: string;
  /** The recording or the organization. */
  subject: string;
  /** What they wrote, if anything. */
  quote: string | null;
}

export function describeItem(item: InboxItem): Description {
  // An account can act through the API before it has a name.
  const name = item.actorName || i18n.t('inbox.someone');
  if (item.kind === 'invitation') {
    const headline = i18n.t('inbox.headline.invitation', { name });
    return { headline, subject: item.orgName, quote: null };
  }
  return {
    headline: i18n.t(`inbox.headline.${item.kind}`, { name, emoji: item.excerpt }),
    subject: item.recordingTitle,
    quote: item.commentId ? item.excerpt : null,
  };
}
