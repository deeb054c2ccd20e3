import type { OpenedRecording } from '@showfinch/contracts';
import Share from 'lucide-react-native/icons/share';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { Watch } from '../../components/player/Watch';
import { useAction } from '../../hooks/use-action';
import type { Opening } from '../../hooks/use-opened-recording';
import { usePlayback, useStartMoment } from '../../hooks/use-playback';
import { useShareLink } from '../../hooks/use-share-link';
import { countView } from '../../services/stats-service';
import { ViewerDetails } from './ViewerDetails';

interface OpenedPlayerProps {
  opening: Opening & { opened: OpenedRecording };
  params: { shareSlug: string; startMs?: number };
  password: string | undefined;
}

export function OpenedPlayer({ opening, params, password }: OpenedPlayerProps): ReactNode {
  const { opened } = opening;
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const playback = usePlayback(opening, { autoplay: true });
  useStartMoment(playback, params);

  const hasStarted = useStore(playback, ({ hasStarted }) => hasStarted);
  const { mutate: count } = useAction((backend) => countView(backend, params.shareSlug, password), {
    retry: 2,
  });
  useEffect(() => {
    if (hasStarted) count();
  }, [hasStarted, count]);

  return (
    <Watch
      facts={opened}
      opening={opening}
      playback={playback}
      action={
        <IconButton
          icon={Share}
          color="white"
          label={t('player.link.shareLink')}
          onPress={() => shareLink({ url: opened.shareUrl, title: opened.title })}
        />
      }
      firstTab={opened.role === 'guest' ? 'summary' : 'comments'}
      renderDetails={() => <ViewerDetails opening={opening} playback={playback} />}
    />
  );
}
