import type { Recording } from '@showfinch/contracts';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useTeams } from '../../hooks/use-teams';
import { audienceSentence } from './audience-sentence';

export function Audience({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const team = useTeams().data?.find(({ id }) => id === recording.orgId);
  const organization = team?.name ?? t('sharing.audience.yourOrganization');
  return <Banner icon={Eye} tone="blue" text={audienceSentence(recording, organization)} />;
}
