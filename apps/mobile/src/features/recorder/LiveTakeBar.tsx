import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '../../components/Touchable';
import { shadows } from '../../theme/shadows';
import { tw } from '../../theme/tw';
import { TakeTimer } from './TakeTimer';
import { useLiveTake } from './use-live-take';

/** Floats over every other screen while a take runs, and leads back to the Recorder. */
export function LiveTakeBar(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const navigation = use(NavigationContainerRefContext);
  if (!navigation) throw new Error('LiveTakeBar belongs inside the NavigationContainer');
  const screenName = useSyncExternalStore(
    useCallback((onChange) => navigation.addListener('state', onChange), [navigation]),
    () => navigation.getCurrentRoute()?.name,
  );
  const live = useLiveTake();

  if (!live || screenName === 'Recorder') return null;
  return (
    <Touchable
      aria-label={t('recorder.backToTake')}
      onPress={() => navigation.navigate('Recorder', undefined, { pop: true })}
      style={[
        tw`absolute justify-center self-center rounded-full bg-stage px-4`,
        shadows.floating,
        { top: top + 8 },
      ]}
    >
      <TakeTimer live={live} size="row" />
    </Touchable>
  );
}
