import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { ToastHost } from './toast';

interface OverlayProps {
  justify: ViewStyle['justifyContent'];
  /** Called for a tap on the scrim and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * The modal window behind sheets and dialogs. It has no native animation, because iOS refuses to
 * present a modal while another is animating out, as when a menu item opens a confirmation.
 */
export function Overlay({ justify, onClose, children }: OverlayProps) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.lg;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.content, { justifyContent: justify, paddingTop }]}
      >
        {children}
      </KeyboardAvoidingView>
      <ToastHost position="top" />
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
