import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../hooks/use-runtime';
import { LIMITS } from '../i18n/error-message';
import { Banner } from './Banner';

/** Says why a take ended, if that was not the user's doing. */
export function StopNotice({ recordingId }: { recordingId: string }): ReactNode {
  const { t } = useTranslation();
  const reason = useStore(useRuntime().recorder.store, (state) => state.stopReasons[recordingId]);
  if (!reason) return null;
  return (
    <Banner icon={TriangleAlert} tone="amber" text={t(`recorder.stopped.${reason}`, LIMITS)} />
  );
}
