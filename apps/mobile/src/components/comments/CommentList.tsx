import type { Comment } from '@showfinch/contracts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { tw } from '../../theme/tw';
import { Card } from '../Card';
import { LoadState } from '../LoadState';
import { Row } from '../Row';
import { CommentRow, type CommentActions } from './CommentRow';
import type { Discussion, Timed } from './use-discussion';

interface CommentListProps extends CommentActions {
  discussion: Discussion;
  /** The list scrolls to this comment once. */
  sentId: string | undefined;
}

export function CommentList({ discussion, sentId, ...actions }: CommentListProps): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlatList<Timed<Comment>>>(null);
  const revealedId = useRef<string>(undefined);

  function revealSent(): void {
    const index = discussion.comments.findIndex(({ id }) => id === sentId);
    if (index < 0 || revealedId.current === sentId) return;
    revealedId.current = sentId;
    list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }
  useEffect(revealSent);

  return (
    <FlatList
      ref={list}
      aria-label={t('comments.list')}
      data={discussion.comments}
      renderItem={({ item }) => <CommentRow comment={item} {...actions} />}
      ListEmptyComponent={discussion.isLoaded ? <NoComments /> : <LoadState of={discussion} />}
      // A far row has no place yet. Going its way draws more rows, which leads to another try.
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        revealedId.current = undefined;
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      }}
      onContentSizeChange={revealSent}
      keyboardShouldPersistTaps="handled"
      windowSize={9}
      contentContainerStyle={tw`px-5 py-4`}
    />
  );
}

function NoComments(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={tw`py-1`}>
      <Row
        icon={MessageCircle}
        title={t('comments.emptyTitle')}
        subtitle={t('comments.emptyText')}
      />
    </Card>
  );
}
