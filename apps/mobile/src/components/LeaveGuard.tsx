import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface LeaveGuardProps {
  /** True while leaving would lose something. */
  when: boolean;
  title: string;
  text: string;
  leaveLabel: string;
}

/** Asks before its screen is left, whether by the Back button, a swipe or Android's back. */
export function LeaveGuard({ when, leaveLabel, ...question }: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setHeldAction(data.action));
  if (!heldAction) return null;

  const close = (): void => setHeldAction(null);
  const leave = (): void => {
    close();
    navigation.dispatch(heldAction);
  };
  return (
    <Dialog {...question} icon={TriangleAlert} tone="amber" onClose={close}>
      <Button look="danger" label={leaveLabel} onPress={leave} />
    </Dialog>
  );
}
