import { titleSchema, type Recording } from '@showfinch/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { TextDialog } from '../../components/TextDialog';
import { updateRecording } from '../../services/recordings-service';

export function RenameButton({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <IconButton
        icon={Pencil}
        color="white"
        label={t('detail.rename')}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <TextDialog
          icon={Pencil}
          title={t('detail.rename')}
          label={t('detail.titleLabel')}
          schema={titleSchema}
          initialValue={recording.title}
          onSave={(backend, title) => updateRecording(backend, recording.id, { title })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
