import { useNavigation } from '@react-navigation/native';
import type { Recording } from '@showfinch/contracts';
import { useCallback } from 'react';
import { useUser } from './use-session';

type Shown = Pick<Recording, 'id' | 'ownerId' | 'shareSlug'>;

/** Goes to a recording: Detail for one's own, the Player for a teammate's. */
export function useShowRecording(): (recording: Shown, startMs?: number) => void {
  const navigation = useNavigation();
  const { id: uid } = useUser();
  return useCallback(
    ({ id, ownerId, shareSlug }, startMs) => {
      if (ownerId === uid) navigation.navigate('RecordingDetail', { recordingId: id, startMs });
      else navigation.navigate('Player', { shareSlug, startMs });
    },
    [navigation, uid],
  );
}
