import type { Comment, OpenedRecording } from '@showfinch/contracts';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteComment } from '../../services/comments-service';
import type { Playback } from '../../stores/playback-store';
import { ConfirmDialog } from '../ConfirmDialog';
import { CommentList } from './CommentList';
import { Composer } from './Composer';
import type { Discussion } from './use-discussion';

interface CommentsPanelProps {
  opened: OpenedRecording;
  playback: Playback;
  discussion: Discussion;
  onDraftChange(hasDraft: boolean): void;
}

export function CommentsPanel(props: CommentsPanelProps): ReactNode {
  const { opened, playback, discussion, onDraftChange } = props;
  const { t } = useTranslation();
  const [replyTo, setReplyTo] = useState<Comment | null>(null);
  const [toDelete, setToDelete] = useState<Comment | null>(null);
  const [sentId, setSentId] = useState<string>();

  return (
    <>
      <CommentList
        discussion={discussion}
        sentId={sentId}
        onSeek={opened.kind === 'importPhoto' ? undefined : playback.seek}
        onReply={setReplyTo}
        onDelete={setToDelete}
      />
      <Composer
        opened={opened}
        playback={playback}
        reactions={discussion.reactions}
        replyTo={replyTo}
        onCancelReply={() => setReplyTo(null)}
        onDraftChange={onDraftChange}
        onSent={(commentId) => {
          setReplyTo(null);
          setSentId(commentId);
        }}
      />
      {toDelete && (
        <ConfirmDialog
          icon={Trash}
          title={t('comments.deleteTitle')}
          text={t('comments.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={(backend) => deleteComment(backend, toDelete)}
          onClose={() => setToDelete(null)}
        />
      )}
    </>
  );
}
