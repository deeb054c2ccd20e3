import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

const ICONS = { private: Lock, notFound: SearchX, removed: VideoOff };

export function Unavailable({ reason }: { reason: keyof typeof ICONS }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ICONS[reason]}
      tone="amber"
      title={t(`player.unavailable.${reason}.title`)}
      text={t(`player.unavailable.${reason}.text`)}
    >
      <Button look="secondary" label={t('player.unavailable.leave')} onPress={navigation.goBack} />
    </EmptyState>
  );
}
