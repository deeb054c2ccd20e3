import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { useRuntime } from '../../hooks/use-runtime';
import { useToast } from '../../hooks/use-toast';
import { deleteRecording } from '../../services/recordings-service';
import type { OwnRecording } from './own-recording';

export function DeleteRow({ own }: { own: OwnRecording }): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon={Trash}
          tone="red"
          title={t('common.delete')}
          trailing={false}
          onPress={() => setIsAsking(true)}
        />
      </RowGroup>
      {isAsking && <DeleteDialog own={own} onClose={() => setIsAsking(false)} />}
    </>
  );
}

function DeleteDialog({ own, onClose }: { own: OwnRecording; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queue } = useRuntime();
  const toast = useToast();
  const label = t('detail.deleteConfirm');
  const question = {
    icon: Trash,
    title: t('detail.deleteTitle'),
    text: t('detail.deleteText'),
    onClose,
  };

  function leave(): void {
    toast(t('detail.deleted'));
    if (navigation.isFocused()) navigation.goBack();
  }

  function discard(): void {
    queue.discard(own.id);
    onClose();
    leave();
  }

  // The queue deletes its own takes, offline too, and tells the server when it can.
  if (own.take) {
    return (
      <Dialog {...question} tone="red">
        <Button look="danger" label={label} onPress={discard} />
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      {...question}
      confirmLabel={label}
      onConfirm={(backend) => deleteRecording(backend, own.id).then(leave)}
    />
  );
}
