import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '../../hooks/use-runtime';

/** A camera take needs the Recorder in front. A screen take goes on without it. */
export function useCameraGuard(onTryToLeave: (takeId: string) => void): void {
  const navigation = useNavigation();
  const { recorder } = useRuntime();

  useEffect(() => {
    const cameraTakeId = (): string | null => {
      const { live } = recorder.store.getState();
      return live?.kind === 'camera' ? live.id : null;
    };
    const stops = [
      navigation.addListener('beforeRemove', (event) => {
        const id = cameraTakeId();
        if (!id) return;
        event.preventDefault();
        onTryToLeave(id);
      }),
      // A link can open a player over the Recorder, and on iOS that takes the microphone away.
      navigation.addListener('blur', () => {
        if (cameraTakeId()) recorder.stop();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, recorder, onTryToLeave]);
}
