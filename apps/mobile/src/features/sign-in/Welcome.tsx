import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { FinchMark } from '../../components/FinchMark';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useWindowShape } from '../../hooks/use-window-shape';
import { colors } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { tw } from '../../theme/tw';

interface WelcomeProps {
  title: string;
  text: string;
  children: ReactNode;
}

/** The frame of each step of signing in: the mark, a greeting and a card with the form. */
export function Welcome({ title, text, children }: WelcomeProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowShape();
  const column = [tw`w-full max-w-dialog`, isShort && tw`flex-1`];
  return (
    <ScrollScreen header={<View style={tw`h-4`} />} offlineText={t('signIn.offline')}>
      <View style={[tw`grow items-center justify-center gap-6`, isShort && tw`flex-row`]}>
        <View style={[tw`items-center gap-2`, column]}>
          <View style={[tw`mb-2 rounded-bar bg-blue p-2.5`, shadows.floating]}>
            <FinchMark size={52} color={colors.white} />
          </View>
          <Text role="heading" variant="pageTitle" style={tw`text-center`}>
            {title}
          </Text>
          <Text color="secondary" style={tw`w-full max-w-72 text-center`}>
            {text}
          </Text>
        </View>
        <Card style={column}>{children}</Card>
      </View>
    </ScrollScreen>
  );
}
