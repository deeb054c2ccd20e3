import type { VersionRequest } from '@showfinch/contracts';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { restoreOriginal } from '../../services/edits-service';

export function RestoreButton({
  version,
  onSaved,
}: {
  version: VersionRequest;
  onSaved(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconButton
        icon={History}
        color="white"
        label={t('editor.restore.label')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          icon={History}
          tone="amber"
          title={t('editor.restore.title')}
          text={t('editor.restore.text')}
          confirmLabel={t('editor.restore.confirm')}
          onConfirm={(backend) => restoreOriginal(backend, version).then(onSaved)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
