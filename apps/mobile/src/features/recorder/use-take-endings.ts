import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';

/** Opens Detail in the Recorder's place when a take ends, wherever and however that happens. */
export function useTakeEndings(): void {
  const navigation = useNavigation();
  const { store } = useRuntime().recorder;
  const endedId = useStore(store, (state) => state.endedId);

  useEffect(() => {
    if (!endedId) return;
    store.setState({ endedId: null });
    navigation.navigate('RecordingDetail', { recordingId: endedId });
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.name !== 'Recorder');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [endedId, store, navigation]);
}
