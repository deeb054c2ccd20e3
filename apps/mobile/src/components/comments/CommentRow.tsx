import { formatClock, type Comment } from '@showfinch/contracts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAge } from '../../hooks/use-age';
import { useUser } from '../../hooks/use-session';
import { tw } from '../../theme/tw';
import { Avatar } from '../Avatar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { Timed } from './use-discussion';

export interface CommentActions {
  /** A photo has no moments to go to. */
  onSeek?(positionMs: number): void;
  onReply(comment: Comment): void;
  onDelete(comment: Comment): void;
}

export const CommentRow = memo(function CommentRow(
  props: CommentActions & { comment: Timed<Comment> },
): ReactNode {
  const { comment, onSeek, onReply, onDelete } = props;
  const { t } = useTranslation();
  const isMine = useUser().id === comment.authorId;
  const isReply = comment.parentId !== null;
  const name = comment.authorName;
  const age = useAge(comment.createdAt);
  const moment = onSeek && !isReply && <Moment atMs={comment.atMs} onSeek={onSeek} />;

  if (comment.deleted) {
    return (
      <View style={tw`min-h-11 flex-row items-center gap-3 pb-2`}>
        <View style={tw`size-9 rounded-full bg-track`} />
        <Text color="muted" style={tw`flex-1 italic`}>
          {t('comments.deleted')}
        </Text>
        {moment}
      </View>
    );
  }

  return (
    <View
      aria-label={t(isReply ? 'comments.replyBy' : 'comments.commentBy', { name })}
      style={[tw`flex-row items-start gap-3`, isReply && tw`ml-12 gap-2.5`]}
    >
      <Avatar name={name} size={isReply ? 28 : 36} />
      <View style={tw`flex-1`}>
        <Text variant="row" numberOfLines={1}>
          {name}
        </Text>
        <Text selectable>{comment.body}</Text>
        <View style={tw`-mt-2 flex-row flex-wrap items-center gap-x-3`}>
          <Text variant="caption" color="muted">
            {age}
          </Text>
          <Action
            text={t('comments.reply')}
            label={t('comments.replyTo', { name })}
            onPress={() => onReply(comment)}
          />
          {isMine && (
            <Action
              text={t('common.delete')}
              label={t('comments.delete')}
              onPress={() => onDelete(comment)}
            />
          )}
        </View>
      </View>
      {moment}
    </View>
  );
});

function Moment({ atMs, onSeek }: { atMs: number; onSeek(positionMs: number): void }): ReactNode {
  const { t } = useTranslation();
  const time = formatClock(atMs);
  return (
    <Touchable
      aria-label={t('comments.goTo', { time })}
      onPress={() => onSeek(atMs)}
      style={tw`items-end justify-center`}
    >
      <View style={tw`rounded-full bg-blueTint px-2.5 py-1`}>
        <Text variant="label" color="blue" style={tw`tabular-nums`}>
          {time}
        </Text>
      </View>
    </Touchable>
  );
}

function Action({
  text,
  label,
  onPress,
}: {
  text: string;
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={tw`items-center justify-center`}>
      <Text variant="label" color="secondary">
        {text}
      </Text>
    </Touchable>
  );
}
