import { NavigationContainerRefContext } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { use, useCallback, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { tw } from '../../theme/tw';
import { TakeTimer } from './TakeTimer';
import { useLiveTake } from './use-live-take';

/** While a take runs, puts a bar that leads back to the Recorder below every other screen. */
export function WithLiveTakeBar({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = use(NavigationContainerRefContext);
  if (!navigation) throw new Error('WithLiveTakeBar belongs inside the NavigationContainer');
  const isOnRecorder = useSyncExternalStore(
    useCallback((onChange) => navigation.addListener('state', onChange), [navigation]),
    () => navigation.isReady() && navigation.getCurrentRoute()?.name === 'Recorder',
  );
  const live = useLiveTake();
  const isShown = live !== null && !isOnRecorder;
  const insets = useSafeAreaInsets();
  const insetsAboveBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);

  // No player may stay mounted under the Recorder: on iOS it would take the microphone away.
  const goToRecorder = (): void => {
    navigation.navigate('Tabs', undefined, { pop: true });
    // An editor with unsaved changes stays, and asks first.
    if (navigation.getRootState()?.routes.length === 1) navigation.navigate('Recorder');
  };

  return (
    <>
      <SafeAreaInsetsContext value={isShown ? insetsAboveBar : insets}>
        {children}
      </SafeAreaInsetsContext>
      {isShown && (
        <Touchable
          aria-label={t('recorder.backToTake')}
          onPress={goToRecorder}
          style={[
            tw`flex-row items-center justify-center gap-1 bg-stageRaised pt-3`,
            { paddingBottom: insets.bottom + 12 },
          ]}
        >
          <TakeTimer live={live} size="row" />
          <Icon icon={ChevronRight} color="stageText" size={18} />
        </Touchable>
      )}
    </>
  );
}
