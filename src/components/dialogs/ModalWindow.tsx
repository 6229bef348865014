import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useCallback, useSyncExternalStore } from 'react';
import { Modal, Platform } from 'react-native';

import { IosWindow } from './IosWindow';
import { useOpenFormRegistration } from './openForms';

interface ModalWindowProps {
  /** Called for Android's back button and for VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Unlike `useIsFocused`, it also works outside a screen, where it returns true. */
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFocus = navigation?.addListener('focus', listener);
      const unsubscribeBlur = navigation?.addListener('blur', listener);
      return () => {
        unsubscribeFocus?.();
        unsubscribeBlur?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** A transparent window over the whole app. It is hidden while another screen has the focus. */
export function ModalWindow({ onClose, children }: ModalWindowProps) {
  useOpenFormRegistration(true);
  if (!useIsScreenFocused()) return null;
  if (Platform.OS === 'ios') return <IosWindow onClose={onClose}>{children}</IosWindow>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
