import { nameSchema, type Folder } from '@showfinch/contracts';
import FolderIcon from 'lucide-react-native/icons/folder';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { TextDialog } from '../../components/TextDialog';
import { useUser } from '../../hooks/use-session';
import { deleteFolder, renameFolder } from '../../services/folders-service';
import { tw } from '../../theme/tw';

export function FolderRow({ folder: { id, name, ownerId } }: { folder: Folder }): ReactNode {
  const { t } = useTranslation();
  const { id: uid } = useUser();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const close = (): void => setDialog(null);

  if (ownerId !== uid) {
    return <Row icon={FolderIcon} title={name} subtitle={t('folders.teammates')} />;
  }

  const actions = (
    <View style={tw`-mr-2 flex-row`}>
      <IconButton
        icon={Pencil}
        color="secondary"
        label={t('folders.rename', { name })}
        onPress={() => setDialog('rename')}
      />
      <IconButton
        icon={Trash}
        color="red"
        label={t('folders.delete', { name })}
        onPress={() => setDialog('delete')}
      />
    </View>
  );

  return (
    <>
      <Row icon={FolderIcon} title={name} trailing={actions} />
      {dialog === 'rename' && (
        <TextDialog
          icon={Pencil}
          title={t('folders.renameTitle')}
          label={t('folders.name')}
          schema={nameSchema}
          initialValue={name}
          onSave={(backend, newName) => renameFolder(backend, id, newName)}
          onClose={close}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          icon={Trash}
          title={t('folders.deleteTitle')}
          text={t('folders.deleteText', { name })}
          confirmLabel={t('folders.deleteConfirm')}
          onConfirm={(backend) => deleteFolder(backend, id)}
          onClose={close}
        />
      )}
    </>
  );
}
