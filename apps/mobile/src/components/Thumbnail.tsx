import type { Recording, RecordingKind } from '@showfinch/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Image, View, type StyleProp, type ViewStyle } from 'react-native';
import { useThumbnail } from '../hooks/use-thumbnail';
import { tw } from '../theme/tw';
import { Icon } from './Icon';

const KIND_ICONS: Record<RecordingKind, LucideIcon> = {
  screen: Smartphone,
  camera: Video,
  importVideo: Film,
  importPhoto: ImageIcon,
};

interface ThumbnailProps {
  recording: Pick<Recording, 'id' | 'kind' | 'thumbnailKey'>;
  /** Gives the size. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** A recording's picture, or its kind's icon until there is one. */
export function Thumbnail({ recording, style, children }: ThumbnailProps): ReactNode {
  const { url, renew } = useThumbnail(recording);
  return (
    <View style={[tw`items-center justify-center overflow-hidden rounded-control bg-track`, style]}>
      <Icon icon={KIND_ICONS[recording.kind]} color="fieldLine" size={26} />
      {url !== null && <Image source={{ uri: url }} onError={renew} style={tw`absolute inset-0`} />}
      {children}
    </View>
  );
}
