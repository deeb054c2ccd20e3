import type { Recording } from '@showfinch/contracts';
import { i18n } from '../../i18n';

type Sharing = Pick<Recording, 'visibility' | 'hasPassword' | 'orgId' | 'spaceId'>;

/** Says who can watch. A space's members are everyone in its organization. */
export function audienceSentence(sharing: Sharing, organization: string): string {
  const { visibility, hasPassword, orgId, spaceId } = sharing;
  if (visibility === 'public' && !hasPassword) return i18n.t('sharing.audience.anyone');

  const includesOrganization = (visibility === 'public' ? orgId : spaceId) !== null;
  const insiders = includesOrganization ? 'organization' : 'owner';
  const outsiders = hasPassword ? 'withPassword' : 'alone';
  return i18n.t(`sharing.audience.${insiders}.${outsiders}`, { organization });
}
