import { REACTION_EMOJI, type Reaction, type ReactionEmoji } from '@showfinch/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useUser } from '../../hooks/use-session';
import { useToast } from '../../hooks/use-toast';
import { errorMessage } from '../../i18n/error-message';
import { formatCount } from '../../i18n/format';
import { addReaction } from '../../services/comments-service';
import { tw } from '../../theme/tw';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const NARROWEST = 44;
const FULL_WIDTH = NARROWEST * REACTION_EMOJI.length;

/** Where not all fit, the bar ends in the middle of one, which shows that it scrolls. */
function emojiWidth(barWidth: number): number {
  if (barWidth >= FULL_WIDTH) return NARROWEST;
  return barWidth / (Math.round(barWidth / NARROWEST) - 0.5);
}

interface EmojiBarProps {
  recordingId: string;
  reactions: Reaction[];
  /** The playhead, as a time in the master. */
  currentMoment(): number;
}

export function EmojiBar({ recordingId, reactions, currentMoment }: EmojiBarProps): ReactNode {
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const [barWidth, setBarWidth] = useState(FULL_WIDTH);
  const toast = useToast();
  const react = useAction(
    (backend, emoji: ReactionEmoji) =>
      addReaction(backend, { recordingId, userId, emoji, timestampMs: currentMoment() }),
    { onError: (error) => toast(errorMessage(error)) },
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
      style={[tw`grow-0`, { width: FULL_WIDTH }]}
    >
      {REACTION_EMOJI.map((emoji) => {
        const count = reactions.filter((reaction) => reaction.emoji === emoji).length;
        return (
          <Touchable
            key={emoji}
            aria-label={t('comments.react', { emoji, count })}
            onPress={() => react.mutate(emoji)}
            style={[tw`items-center justify-center`, { width: emojiWidth(barWidth) }]}
          >
            <Text allowFontScaling={false} style={tw`text-[22px] leading-7`}>
              {emoji}
            </Text>
            {count > 0 && (
              <Text
                variant="small"
                color="blue"
                allowFontScaling={false}
                style={tw`absolute bottom-0 right-0.5 min-w-4 overflow-hidden rounded-lg bg-blueTint px-1 text-center`}
              >
                {formatCount(count)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
