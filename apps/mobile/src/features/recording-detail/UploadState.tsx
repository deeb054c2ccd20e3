import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useRuntime } from '../../hooks/use-runtime';
import { tw } from '../../theme/tw';
import type { OwnRecording } from './own-recording';

export function UploadState({ own }: { own: OwnRecording }): ReactNode {
  const { id, status, failureReason, take } = own;
  const { t } = useTranslation();
  const { queue } = useRuntime();
  const sending = status === 'uploading' ? take : undefined;
  // The other failures lie in the file, and would only come again.
  const mayWorkNextTime = failureReason === 'uploadFailed' || failureReason === 'processingFailed';
  const canRetry = take && status === 'failed' && (take.status === 'failed' || mayWorkNextTime);

  return (
    <>
      <View style={tw`flex-row items-center justify-between gap-3`}>
        <StatusPill status={status} />
        {sending && (
          <Text variant="label" color="secondary" style={tw`shrink tabular-nums`}>
            {t(sending.isWaiting ? 'detail.waiting' : 'detail.percent', {
              percent: Math.floor(sending.progress * 100),
            })}
          </Text>
        )}
      </View>
      {sending && <ProgressBar fraction={sending.progress} label={t('detail.progress')} />}
      {canRetry && (
        <Button
          look="secondary"
          icon={RotateCw}
          label={t('common.retry')}
          onPress={() => queue.retry(id)}
        />
      )}
    </>
  );
}
