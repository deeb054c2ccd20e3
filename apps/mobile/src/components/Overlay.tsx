import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { tw } from '../theme/tw';

interface OverlayProps {
  /** Called by Android's back button and VoiceOver's escape. */
  onClose(): void;
  children: ReactNode;
}

/** The scrim and the window that a dialog or a sheet stands in. It shows while it is mounted. */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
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
        <View onAccessibilityEscape={onClose} style={tw`flex-1 bg-scrim`}>
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
