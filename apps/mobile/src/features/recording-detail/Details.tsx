import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { LinkCard } from '../../components/player/LinkCard';
import { PassOnRows } from '../../components/player/PassOnRows';
import { StopNotice } from '../../components/StopNotice';
import type { Opening } from '../../hooks/use-opened-recording';
import type { Playback } from '../../stores/playback-store';
import { DeleteRow } from './DeleteRow';
import { ManageRows } from './ManageRows';
import type { OwnRecording } from './own-recording';
import { UploadState } from './UploadState';

interface DetailsProps {
  own: OwnRecording;
  opening: Opening;
  playback: Playback;
  onShowComments(): void;
}

export function Details({ own, opening, playback, onShowComments }: DetailsProps): ReactNode {
  const { recording } = own;
  const playingVersion = opening.opened?.playbackUrl ? opening.opened.version : undefined;
  const { t } = useTranslation();
  return (
    <>
      <StopNotice recordingId={own.id} />
      {recording?.editState === 'queued' && (
        <Banner icon={Scissors} tone="blue" text={t('detail.editRunning')} />
      )}
      {recording?.editState === 'failed' && (
        <Banner icon={TriangleAlert} tone="red" text={t('detail.editFailed')} />
      )}
      <LinkCard url={own.shareUrl} title={own.title}>
        {own.status !== 'ready' && <UploadState own={own} />}
      </LinkCard>
      {recording && (
        <ManageRows
          recording={recording}
          playingVersion={playingVersion}
          onShowComments={onShowComments}
        />
      )}
      <PassOnRows opening={opening} playback={playback} />
      <DeleteRow own={own} />
    </>
  );
}
