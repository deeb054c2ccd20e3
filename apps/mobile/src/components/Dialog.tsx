import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Tone } from '../theme/colors';
import { shadows } from '../theme/shadows';
import { tw } from '../theme/tw';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface DialogProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  text?: string;
  onClose(): void;
  /** Fields and buttons. Cancel follows them. */
  children?: ReactNode;
}

/** Shows while it is mounted. A stray tap beside it does not close it, so no typed text is lost. */
export function Dialog({ icon, tone, title, text, onClose, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  // A link or a take's end can open another screen, and iOS would leave the question standing on it.
  if (!useIsFocused()) return null;

  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[tw`flex-1`, { paddingTop: top }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            tw`grow items-center justify-center p-5`,
            { paddingBottom: bottom + 20 },
          ]}
        >
          <View
            style={[tw`w-full max-w-dialog gap-3 rounded-sheet bg-white p-5`, shadows.floating]}
          >
            <View style={tw`flex-row items-center gap-3`}>
              <IconTile icon={icon} tone={tone} size={44} />
              <Text role="heading" variant="header" style={tw`flex-1`}>
                {title}
              </Text>
            </View>
            {text !== undefined && <Text color="secondary">{text}</Text>}
            {children}
            <Button look="neutral" label={t('common.cancel')} onPress={onClose} />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
