import {
  commentBodySchema,
  formatClock,
  toMasterTime,
  toVersionTime,
  type Comment,
  type OpenedRecording,
  type Reaction,
} from '@showfinch/contracts';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/use-action';
import { useIsKeyboardShown } from '../../hooks/use-is-keyboard-shown';
import { usePlayheadClock } from '../../hooks/use-playback';
import { useRuntime } from '../../hooks/use-runtime';
import { useUser } from '../../hooks/use-session';
import { addComment, newCommentId } from '../../services/comments-service';
import type { Playback } from '../../stores/playback-store';
import { colors } from '../../theme/colors';
import { tw } from '../../theme/tw';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppError } from '../../utils/app-error';
import { ErrorText } from '../ErrorText';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { EmojiBar } from './EmojiBar';

const NO_DRAFT = { id: '', text: '', timestampMs: 0 };

interface ComposerProps {
  opened: OpenedRecording;
  playback: Playback;
  reactions: Reaction[];
  replyTo: Comment | null;
  onCancelReply(): void;
  onDraftChange(hasDraft: boolean): void;
  onSent(commentId: string): void;
}

/** The field for a comment or a reply. The emoji bar stands beside it until there is one. */
export function Composer(props: ComposerProps): ReactNode {
  const { opened, playback, reactions, replyTo, onCancelReply, onDraftChange, onSent } = props;
  const { recordingId, keptRanges, kind } = opened;
  const { t } = useTranslation();
  const { backend } = useRuntime();
  const user = useUser();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardShown = useIsKeyboardShown();
  const playheadClock = usePlayheadClock(playback);
  const input = useRef<TextInput>(null);
  const [draft, setDraft] = useState(NO_DRAFT);
  const body = draft.text.trim();
  const isWriting = draft.text !== '' || replyTo !== null;

  const send = useAction(
    async () => {
      if (commentBodySchema.validate(body).error) throw new AppError('invalidComment');
      const parentId = replyTo && (replyTo.parentId ?? replyTo.id);
      const { timestampMs } = replyTo ?? draft;
      return addComment(backend, user, { id: draft.id, recordingId, parentId, timestampMs, body });
    },
    {
      onSuccess() {
        setDraft(NO_DRAFT);
        Keyboard.dismiss();
        onSent(draft.id);
      },
    },
  );

  useEffect(() => {
    if (replyTo) input.current?.focus();
  }, [replyTo]);

  const hasDraft = body !== '';
  useEffect(() => {
    onDraftChange(hasDraft);
    return () => onDraftChange(false);
  }, [hasDraft, onDraftChange]);

  function currentMoment(): number {
    return Math.round(toMasterTime(keptRanges, playback.getState().positionMs));
  }

  function type(text: string): void {
    const timestampMs = draft.text ? draft.timestampMs : currentMoment();
    setDraft({ id: newCommentId(backend, recordingId), text, timestampMs });
  }

  function describe(): string {
    if (replyTo) return t('comments.replyingTo', { name: replyTo.authorName });
    if (kind === 'importPhoto') return t('comments.add');
    const time = draft.text
      ? formatClock(toVersionTime(keptRanges, draft.timestampMs))
      : playheadClock;
    return t('comments.commentAt', { time });
  }
  const label = describe();

  return (
    <View
      style={[
        tw`gap-1 border-t border-line bg-white px-3 pt-2`,
        { paddingBottom: isKeyboardShown ? 8 : Math.max(bottom, 8) },
      ]}
    >
      {isWriting && (
        <Text variant="label" color="blue" numberOfLines={1} style={tw`px-1`}>
          {label}
        </Text>
      )}
      <ErrorText error={send.error} />
      <View style={tw`flex-row items-end gap-1.5`}>
        {replyTo && (
          <IconButton
            icon={X}
            ground="fill"
            label={t('comments.cancelReply')}
            onPress={onCancelReply}
          />
        )}
        <TextInput
          ref={input}
          multiline
          numberOfLines={isWriting ? undefined : 1}
          aria-label={label}
          placeholder={replyTo ? t('comments.writeReply') : label}
          placeholderTextColor={colors.muted}
          value={draft.text}
          readOnly={send.isPending}
          onChangeText={type}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={tw`max-h-24 min-h-11 min-w-42 flex-1 rounded-control border border-fieldLine px-3 py-2.5 text-[16px] text-ink`}
        />
        {isWriting ? (
          <IconButton
            icon={ArrowUp}
            color="white"
            ground="blue"
            label={t('comments.send')}
            disabled={!hasDraft || send.isPending}
            onPress={send.mutate}
          />
        ) : (
          <EmojiBar recordingId={recordingId} reactions={reactions} currentMoment={currentMoment} />
        )}
      </View>
    </View>
  );
}
