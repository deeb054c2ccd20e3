import type { LucideIcon } from 'lucide-react-native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../hooks/use-is-online';
import type { Tone } from '../theme/colors';
import { tw } from '../theme/tw';
import { AnnouncedText } from './AnnouncedText';
import { Icon } from './Icon';

interface BannerProps {
  icon: LucideIcon;
  tone: Tone;
  text: string;
  /** A button at the banner's end. */
  children?: ReactNode;
}

export function Banner({ icon, tone, text, children }: BannerProps): ReactNode {
  return (
    <View style={tw`flex-row items-center gap-2.5 rounded-control bg-${tone}Tint px-3.5`}>
      <Icon icon={icon} color={tone} size={18} />
      <AnnouncedText variant="label" color={tone} style={tw`flex-1 py-2.5`}>
        {text}
      </AnnouncedText>
      {children}
    </View>
  );
}

export function OfflineBanner({ text }: { text?: string }): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View style={tw`px-5 pb-3`}>
      <Banner icon={WifiOff} tone="amber" text={text ?? t('common.offlineBanner')} />
    </View>
  );
}
