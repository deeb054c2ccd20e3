import type { OpenedRecording } from '@showfinch/contracts';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/use-action';
import { useCopy } from '../../hooks/use-copy';
import type { Opening } from '../../hooks/use-opened-recording';
import { usePlayheadClock } from '../../hooks/use-playback';
import { useRuntime } from '../../hooks/use-runtime';
import { errorMessage } from '../../i18n/error-message';
import type { Playback } from '../../stores/playback-store';
import { AppError } from '../../utils/app-error';
import { RowGroup } from '../Card';
import { Row } from '../Row';
import { Spinner } from '../Spinner';
import { fileNameOf } from './file-name';

/** The ways to pass on a recording that is ready, besides its plain link. */
export function PassOnRows({
  opening,
  playback,
}: {
  opening: Opening;
  playback: Playback;
}): ReactNode {
  const { opened, reopen } = opening;
  if (!opened?.playbackUrl) return null;
  return (
    <RowGroup>
      {opened.kind !== 'importPhoto' && (
        <MomentLinkRow shareUrl={opened.shareUrl} playback={playback} />
      )}
      <FileRow opened={opened} reopen={reopen} />
    </RowGroup>
  );
}

function MomentLinkRow({
  shareUrl,
  playback,
}: {
  shareUrl: string;
  playback: Playback;
}): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const time = usePlayheadClock(playback);
  return (
    <Row
      icon={Clock}
      title={t('player.link.copyAt', { time })}
      subtitle={t('player.link.copyAtText')}
      trailing={false}
      onPress={() => copy(`${shareUrl}?t=${Math.floor(playback.getState().positionMs / 1000)}`)}
    />
  );
}

function FileRow({
  opened,
  reopen,
}: {
  opened: OpenedRecording;
  reopen: Opening['reopen'];
}): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useRuntime().ports;
  const [percent, setPercent] = useState(0);
  const download = useRef<AbortController>(null);

  const share = useAction(async () => {
    download.current = new AbortController();
    const { signal } = download.current;
    setPercent(0);
    // The URL that is playing may be about to run out.
    const url = (await reopen())?.playbackUrl;
    if (!url) throw new AppError('unknown');
    if (signal.aborted) return;
    const onProgress = (fraction: number): void => setPercent(Math.floor(fraction * 100));
    await shareSheet.shareFile({
      url,
      fileName: fileNameOf(opened.title, url),
      signal,
      onProgress,
    });
  });

  useEffect(() => () => download.current?.abort(), []);

  function cancel(): void {
    download.current?.abort();
    share.reset();
  }

  const restingText = share.error ? errorMessage(share.error) : t('player.file.text');
  return (
    <Row
      icon={Download}
      tone={share.error ? 'red' : 'green'}
      title={t(opened.kind === 'importPhoto' ? 'player.file.photo' : 'player.file.video')}
      subtitle={share.isPending ? t('player.file.downloading', { percent }) : restingText}
      trailing={share.isPending && <Spinner />}
      onPress={share.isPending ? cancel : share.mutate}
    />
  );
}
