import type { SharedRecordings } from '@showfinch/contracts';
import { useQuery } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useRuntime } from '../../hooks/use-runtime';
import type { Backend } from '../../services/backend';
import { countSharedRecordings } from '../../services/organization-service';

interface SendBackDialogProps {
  action: 'removeMember' | 'leave' | 'deleteSpace' | 'deleteOrganization';
  icon: LucideIcon;
  /** Of the member, the space or the organization. */
  name: string;
  scope: SharedRecordings;
  onConfirm(backend: Backend): Promise<void>;
  onClose(): void;
}

/** Confirms a change that sends recordings back to My Caps, and says how many. */
export function SendBackDialog({ action, name, scope, ...dialog }: SendBackDialogProps): ReactNode {
  const { t } = useTranslation();
  const { backend } = useRuntime();
  const { data: count } = useQuery({
    queryKey: ['sharedRecordings', scope],
    queryFn: () => countSharedRecordings(backend, scope),
    gcTime: 0,
  });
  const recordings =
    count === undefined ? t('team.uncounted') : t(`team.${action}.recordings`, { count });
  return (
    <ConfirmDialog
      {...dialog}
      title={t(`team.${action}.title`, { name })}
      text={`${t(`team.${action}.text`)}\n\n${recordings}`}
      confirmLabel={t(`team.${action}.confirm`)}
    />
  );
}
