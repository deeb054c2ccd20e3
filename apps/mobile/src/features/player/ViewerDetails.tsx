import type { OpenedRecording } from '@showfinch/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { LinkCard } from '../../components/player/LinkCard';
import { PassOnRows } from '../../components/player/PassOnRows';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAge } from '../../hooks/use-age';
import type { Opening } from '../../hooks/use-opened-recording';
import type { Playback } from '../../stores/playback-store';
import { tw } from '../../theme/tw';

interface ViewerDetailsProps {
  opening: Opening & { opened: OpenedRecording };
  playback: Playback;
}

export function ViewerDetails({ opening, playback }: ViewerDetailsProps): ReactNode {
  const { title, ownerName, createdAt, role, shareUrl } = opening.opened;
  const { t } = useTranslation();
  const age = useAge(createdAt);
  return (
    <>
      <Card style={tw`gap-0 pb-1`}>
        <Text selectable variant="cardTitle">
          {title}
        </Text>
        <Row
          leading={<Avatar name={ownerName} />}
          title={ownerName}
          subtitle={role === 'guest' ? t('player.guest') : age}
        />
      </Card>
      <LinkCard url={shareUrl} title={title} />
      <PassOnRows opening={opening} playback={playback} />
    </>
  );
}
