import type { ReactNode } from 'react';
import { useAction } from '../hooks/use-action';
import type { Backend } from '../services/backend';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { ErrorText } from './ErrorText';

interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  confirmLabel: string;
  /** The change on the server. The dialog closes once it holds, and shows its error otherwise. */
  onConfirm(backend: Backend): Promise<unknown>;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { confirmLabel, onConfirm, tone = 'red', ...dialog } = props;
  const confirm = useAction(onConfirm, { onSuccess: () => dialog.onClose() });
  return (
    <Dialog {...dialog} tone={tone}>
      <ErrorText error={confirm.error} />
      <Button
        look={tone === 'red' ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={confirm.isPending}
        onPress={confirm.mutate}
      />
    </Dialog>
  );
}
