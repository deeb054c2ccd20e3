import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCopy } from '../../hooks/use-copy';
import { useShareLink } from '../../hooks/use-share-link';
import { tw } from '../../theme/tw';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface LinkCardProps {
  /** Null until the server has heard of the recording. */
  url: string | null;
  title: string;
  children?: ReactNode;
}

export function LinkCard({ url, title, children }: LinkCardProps): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const shareLink = useShareLink();
  return (
    <Card>
      <View style={tw`flex-row items-center gap-2`}>
        <Icon icon={Link} color="secondary" size={16} />
        <Text
          selectable
          variant="caption"
          color="secondary"
          numberOfLines={url ? 1 : undefined}
          ellipsizeMode="middle"
          style={tw`flex-1`}
        >
          {url ?? t('player.link.notYet')}
        </Text>
      </View>
      {url !== null && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          <Button
            icon={Copy}
            label={t('player.link.copy')}
            onPress={() => copy(url)}
            style={tw`grow px-3`}
          />
          <Button
            look="secondary"
            icon={Share}
            label={t('player.link.share')}
            onPress={() => shareLink({ url, title })}
            style={tw`grow px-3`}
          />
        </View>
      )}
      {children}
    </Card>
  );
}
