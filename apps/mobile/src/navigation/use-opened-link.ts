import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../hooks/use-runtime';
import { destinationOf } from './links';

/** Goes where the last opened link leads, also when it was opened before sign-in. */
export function useOpenedLink(): void {
  const navigation = useNavigation();
  const { openedLink } = useRuntime();
  const { url } = useStore(openedLink);

  useEffect(() => {
    if (!url) return;
    openedLink.setState({ url: null });
    const destination = destinationOf(url);
    if (destination)
      navigation.dispatch(CommonActions.navigate(destination.name, destination.params));
  }, [url, openedLink, navigation]);
}
