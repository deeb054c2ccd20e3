import type { Aspect } from '@showfinch/contracts';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { tw } from '../../theme/tw';
import { IconButton } from '../IconButton';

/** The most of the window's height that a picture takes, with the panel under it. */
const LOW_SHARE = 0.27;
const TALL_SHARE = 0.42;
/** In a lower window a tall picture leaves the panel too little. */
const ROOMY_HEIGHT = 720;

interface PictureFrameProps {
  aspect: Aspect;
  /** Takes all the room there is, as in full screen or beside the panel. */
  fills: boolean;
  children: ReactNode;
}

/** Sizes the picture. A tall one can be folded down to give the panel more room. */
export function PictureFrame({ aspect, fills, children }: PictureFrameProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [prefersTall, setPrefersTall] = useState<boolean>();
  const canFold = aspect !== 'landscape' && !fills;
  const isTall = canFold && (prefersTall ?? height >= ROOMY_HEIGHT);
  const frameHeight = isTall ? height * TALL_SHARE : Math.min((width * 9) / 16, height * LOW_SHARE);

  return (
    <View
      style={[tw`overflow-hidden`, fills ? tw`flex-1` : { height: frameHeight, flexShrink: 1 }]}
    >
      {children}
      {canFold && (
        <View style={tw`absolute right-1.5 top-0`}>
          <IconButton
            icon={isTall ? ChevronsDownUp : ChevronsUpDown}
            color="stageText"
            ground="stageScrim"
            label={t(isTall ? 'player.smallerPicture' : 'player.largerPicture')}
            onPress={() => setPrefersTall(!isTall)}
          />
        </View>
      )}
    </View>
  );
}
