import type { Schema } from 'joi';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/use-action';
import type { Backend } from '../services/backend';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { Field } from './Field';

interface TextDialogProps extends Omit<DialogProps, 'children'> {
  label: string;
  schema: Schema;
  /** With a value the button reads Save; without one, Create. */
  initialValue?: string;
  /** Gets the text as the schema tidies it. The dialog stays until it is saved. */
  onSave(backend: Backend, text: string): Promise<unknown>;
}

/** Asks for one line of text, such as a name or a title. */
export function TextDialog(props: TextDialogProps): ReactNode {
  const { label, schema, initialValue, onSave, ...dialog } = props;
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { text: initialValue ?? '' } });
  const save = useAction(onSave, { onSuccess: () => dialog.onClose() });
  const submit = handleSubmit(({ text }) => {
    if (!save.isPending) save.mutate(schema.validate(text).value);
  });
  return (
    <Dialog {...dialog}>
      <Field
        autoFocus
        control={control}
        name="text"
        label={label}
        schema={schema}
        error={save.error}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t(initialValue === undefined ? 'common.create' : 'common.save')}
        busy={save.isPending}
        onPress={submit}
      />
    </Dialog>
  );
}
