import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/use-action';
import { useUser } from '../../hooks/use-session';
import { useShowRecording } from '../../hooks/use-show-recording';
import { useToast } from '../../hooks/use-toast';
import { errorMessage } from '../../i18n/error-message';
import { openItem } from '../../services/inbox-service';

/** Goes to the moment that an item tells of, or to the Inbox for an invitation. */
export function useOpenItem(): (itemId: string) => void {
  const navigation = useNavigation();
  const { id: uid } = useUser();
  const showRecording = useShowRecording();
  const toast = useToast();
  return useAction((backend, itemId: string) => openItem(backend, uid, itemId), {
    onSuccess(moment) {
      if (moment) showRecording(moment.recording, moment.startMs);
      else navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true });
    },
    onError: (error) => toast(errorMessage(error)),
  }).mutate;
}
