import { isRefusalCode } from '@showfinch/contracts';
import type { Schema } from 'joi';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../theme/colors';
import { tw } from '../theme/tw';
import { AppError } from '../utils/app-error';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

interface FieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  /** The rule from contracts that the server applies too. */
  schema?: Schema;
  /** What the server said of the last value that was sent. */
  error?: unknown;
}

/** One labelled input of a react-hook-form form, with its error under it. */
export function Field<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { control, name, label, schema, error, style, ...input } = props;
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value) => schema?.validate(value).error?.message },
  });
  const brokenRule = fieldState.error?.message;
  const shownError = isRefusalCode(brokenRule) ? new AppError(brokenRule) : error;

  return (
    <View style={tw`gap-1.5`}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <TextInput
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.muted}
        style={[
          tw`min-h-13 rounded-control border border-fieldLine bg-white px-4 text-[16px] text-ink`,
          isFocused && tw`border-blue`,
          Boolean(shownError) && tw`border-red`,
          style,
        ]}
        {...input}
      />
      <ErrorText error={shownError} />
    </View>
  );
}
