import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useRuntime } from '../../hooks/use-runtime';

/** Either choice ends the take, and the dialog goes with it. */
export function DiscardDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  return (
    <Dialog
      icon={Trash}
      tone="red"
      title={t('recorder.discard.title')}
      text={t('recorder.discard.text')}
      onClose={onClose}
    >
      <Button
        look="danger"
        label={t('recorder.discard.confirm')}
        onPress={() => recorder.discard()}
      />
      <Button look="secondary" label={t('recorder.discard.keep')} onPress={() => recorder.stop()} />
    </Dialog>
  );
}
