import type { Filmstrip } from '@showfinch/contracts';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { tw } from '../../theme/tw';
import { lengthOf } from './ranges';
import { stepsIn, xOf, type Viewport } from './viewport';

export const STRIP_HEIGHT = 60;

interface FramesProps {
  filmstrip: Filmstrip;
  view: Viewport;
  durationMs: number;
}

/** Only the frames in view are drawn, so a long video at full zoom costs no more than a short one. */
export function Frames({ filmstrip, view, durationMs }: FramesProps): ReactNode {
  const { url, frameCount, columns, frameWidth, frameHeight } = filmstrip;
  const width = (STRIP_HEIGHT * frameWidth) / frameHeight;
  const stepMs = (width / view.width) * lengthOf(view);
  const sheet = { width: columns * width, height: Math.ceil(frameCount / columns) * STRIP_HEIGHT };

  return stepsIn(view, stepMs).map((startMs, place) => {
    const frame = Math.min(
      Math.floor(((startMs + stepMs / 2) / durationMs) * frameCount),
      frameCount - 1,
    );
    const offset = {
      left: -(frame % columns) * width,
      top: -Math.floor(frame / columns) * STRIP_HEIGHT,
    };
    return (
      <View
        key={place}
        style={[tw`absolute h-full overflow-hidden`, { left: xOf(view, startMs), width }]}
      >
        <Image
          source={{ uri: url }}
          resizeMode="stretch"
          fadeDuration={0}
          style={[tw`absolute`, sheet, offset]}
        />
      </View>
    );
  });
}
