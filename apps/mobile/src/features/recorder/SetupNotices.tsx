import HardDrive from 'lucide-react-native/icons/hard-drive';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsOnline } from '../../hooks/use-is-online';
import { useRuntime } from '../../hooks/use-runtime';
import { tw } from '../../theme/tw';
import type { Setup } from './use-setup';

/** What the user should know before Start. */
export function SetupNotices({ setup }: { setup: Setup }): ReactNode {
  const { t } = useTranslation();
  const { links } = useRuntime().ports;
  const isOnline = useIsOnline();
  const { mode, diskSpace, permissions, choosesMicrophone } = setup;
  if (mode === 'camera' && permissions?.camera !== 'granted') return null;
  return (
    <>
      {diskSpace !== 'enough' && (
        <Banner
          icon={HardDrive}
          tone={diskSpace === 'full' ? 'red' : 'amber'}
          text={t(`recorder.notices.${diskSpace}`)}
        />
      )}
      {choosesMicrophone && permissions?.microphone === 'denied' && (
        <Banner icon={MicOff} tone="amber" text={t('recorder.notices.microphoneDenied')}>
          <Touchable
            aria-label={t('recorder.notices.microphoneSettings')}
            onPress={() => links.openSystemSettings()}
            style={tw`justify-center`}
          >
            <Text variant="label" color="blue">
              {t('recorder.notices.settings')}
            </Text>
          </Touchable>
        </Banner>
      )}
      {!isOnline && <Banner icon={WifiOff} tone="blue" text={t('recorder.notices.offline')} />}
    </>
  );
}
