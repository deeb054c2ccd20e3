import { CODE_LENGTH, digitsOf } from '@showfinch/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Text } from '../../components/Text';
import { tw } from '../../theme/tw';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

interface CodeInputProps {
  value: string;
  onChange(value: string): void;
  isRefused: boolean;
}

/** Boxes drawn under one real input, so that paste and autofill work. */
export function CodeInput({ value, onChange, isRefused }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <View aria-hidden style={tw`flex-row gap-1.5`}>
        {Array.from({ length: CODE_LENGTH }, (_, place) => (
          <View
            key={place}
            style={[
              tw`h-14 flex-1 items-center justify-center rounded-control border bg-white`,
              isRefused ? tw`border-red` : tw`border-fieldLine`,
              place === value.length && tw`border-2 border-blue`,
            ]}
          >
            <Text variant="header" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {value[place]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('signIn.code')}
        value={value}
        onChangeText={(text) => onChange(digitsOf(text).slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        // iOS sends no touches to a view that is fully transparent.
        style={tw`absolute inset-0 text-transparent opacity-5`}
      />
    </View>
  );
}
