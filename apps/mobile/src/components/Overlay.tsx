import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { tw } from '../theme/tw';

interface OverlayProps {
  /** Called by Android's back button, and by a tap on the scrim unless `onScrimPress` is given. */
  onClose(): void;
  onScrimPress?(): void;
  children: ReactNode;
}

/** The scrim and the window that a dialog or a sheet stands in. It shows while it is mounted. */
export function Overlay({ onClose, onScrimPress = onClose, children }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {/* Android gives a modal its own window, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={tw`flex-1`}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onScrimPress}
          style={tw`absolute inset-0 bg-scrim`}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}
