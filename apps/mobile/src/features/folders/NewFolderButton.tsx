import { nameSchema, type LibraryContext } from '@showfinch/contracts';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextDialog } from '../../components/TextDialog';
import { useUser } from '../../hooks/use-session';
import type { Backend } from '../../services/backend';
import { createFolder } from '../../services/folders-service';

interface NewFolderButtonProps {
  context: LibraryContext;
  onCreated?(folder: { id: string; name: string }): void;
}

export function NewFolderButton({ context, onCreated }: NewFolderButtonProps): ReactNode {
  const { t } = useTranslation();
  const { id: uid } = useUser();
  const [isAsking, setIsAsking] = useState(false);

  async function create(backend: Backend, name: string): Promise<void> {
    const id = await createFolder(backend, uid, context, name);
    onCreated?.({ id, name });
  }

  return (
    <>
      <Button icon={FolderPlus} label={t('folders.new')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <TextDialog
          icon={FolderPlus}
          title={t('folders.new')}
          label={t('folders.name')}
          schema={nameSchema}
          onSave={create}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
