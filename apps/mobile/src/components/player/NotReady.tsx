import type { Recording } from '@showfinch/contracts';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Opening } from '../../hooks/use-opened-recording';
import { LIMITS } from '../../i18n/error-message';
import { StageNotice } from './StageNotice';

const ICONS = { recording: CircleDot, uploading: CloudUpload, processing: undefined };

interface NotReadyProps extends Pick<Recording, 'status' | 'failureReason'> {
  opening: Opening;
}

/** Says why there is nothing to watch yet. */
export function NotReady({ status, failureReason, opening }: NotReadyProps): ReactNode {
  const { t } = useTranslation();
  if (status === 'failed') {
    const text = t(`player.failure.${failureReason ?? 'processingFailed'}`, LIMITS);
    return <StageNotice isFailure icon={TriangleAlert} title={t('player.failed')} text={text} />;
  }
  if (status !== 'ready') {
    return (
      <StageNotice
        icon={ICONS[status]}
        title={t(`player.waiting.${status}`)}
        text={t('player.waiting.text')}
      />
    );
  }
  if (opening.error)
    return <StageNotice icon={CloudOff} title={t('common.loadFailed')} onRetry={opening.reopen} />;
  return <StageNotice title={t('common.loading')} />;
}
