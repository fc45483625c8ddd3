import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { Keyboard, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

type Props = PropsWithChildren<{
  /** The accessible name. */
  label: string;
  onClose(): void;
}>;

/**
 * Open while mounted. The native animation is off, because iOS ignores a navigation that starts
 * while a modal is still being dismissed.
 */
export function AppModal({ label, onClose, children }: Props): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
