import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { tw } from '../../theme/tw';
import { StageMessage } from './StageMessage';
import type { Setup } from './use-setup';

export function ScreenStage({ setup, isLive }: { setup: Setup; isLive: boolean }): ReactNode {
  const { t } = useTranslation();
  const state = isLive ? 'live' : 'ready';
  return (
    <StageMessage
      icon={Smartphone}
      color={isLive ? 'stageRed' : 'stageBlue'}
      title={t(`recorder.screen.${state}Title`)}
      text={t(`recorder.screen.${state}Text`)}
    >
      {!isLive && !setup.choosesMicrophone && (
        <Text color="stageAmber" style={tw`max-w-80 text-center`}>
          {t('recorder.screen.systemMicrophone')}
        </Text>
      )}
    </StageMessage>
  );
}
