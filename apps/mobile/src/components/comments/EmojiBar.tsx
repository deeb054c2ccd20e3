import { REACTION_EMOJI, type Reaction, type ReactionEmoji } from '@showfinch/contracts';
import type { ReactNode } from 'react';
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

interface EmojiBarProps {
  recordingId: string;
  reactions: Reaction[];
  /** The playhead, as a time in the master. */
  currentMoment(): number;
}

export function EmojiBar({ recordingId, reactions, currentMoment }: EmojiBarProps): ReactNode {
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const toast = useToast();
  const react = useAction(
    (backend, emoji: ReactionEmoji) =>
      addReaction(backend, { recordingId, userId, emoji, timestampMs: currentMoment() }),
    { onError: (error) => toast(errorMessage(error)) },
  );

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={tw`grow-0`}>
      {REACTION_EMOJI.map((emoji) => {
        const count = reactions.filter((reaction) => reaction.emoji === emoji).length;
        return (
          <Touchable
            key={emoji}
            aria-label={t('comments.react', { emoji, count })}
            onPress={() => react.mutate(emoji)}
            style={tw`items-center justify-center`}
          >
            <Text allowFontScaling={false} style={tw`text-[22px] leading-7`}>
              {emoji}
            </Text>
            {count > 0 && (
              <Text variant="small" color="secondary" allowFontScaling={false}>
                {formatCount(count)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
