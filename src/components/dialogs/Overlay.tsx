import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { ModalWindow } from './ModalWindow';
import { ToastHost } from './toast';

interface OverlayProps {
  justify: ViewStyle['justifyContent'];
  /** Leaves what is behind the overlay undimmed. */
  hasClearScrim?: boolean;
  /** Called for a tap on the scrim and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** The scrim behind a sheet or a dialog. It keeps `children` above the keyboard. */
export function Overlay({ justify, hasClearScrim, onClose, children }: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalWindow onClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, !hasClearScrim && styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard may cover the padding that `children` keep for the bottom inset.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.content, { justifyContent: justify, paddingTop: insets.top + spacing.lg }]}
      >
        {children}
      </KeyboardAvoidingView>
      <ToastHost position="top" />
    </ModalWindow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
