import type { OpenedRecording } from '@showfinch/contracts';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { LinkCard } from '../../components/player/LinkCard';
import { PassOnRows } from '../../components/player/PassOnRows';
import { Watch } from '../../components/player/Watch';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/use-action';
import type { Opening } from '../../hooks/use-opened-recording';
import { usePlayback, useStartMoment } from '../../hooks/use-playback';
import { countView } from '../../services/views-service';

interface OpenedPlayerProps {
  opening: Opening & { opened: OpenedRecording };
  params: { shareSlug: string; startMs?: number };
  password: string | undefined;
}

export function OpenedPlayer({ opening, params, password }: OpenedPlayerProps): ReactNode {
  const { opened } = opening;
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);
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
    <>
      <Watch
        facts={opened}
        opening={opening}
        playback={playback}
        firstTab="comments"
        action={
          <IconButton
            icon={Share}
            color="white"
            label={t('player.link.options')}
            onPress={() => setIsSharing(true)}
          />
        }
      />
      {isSharing && (
        <Sheet title={opened.title} onClose={() => setIsSharing(false)}>
          <LinkCard url={opened.shareUrl} title={opened.title} />
          <PassOnRows opening={opening} playback={playback} />
        </Sheet>
      )}
    </>
  );
}
