import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useCallback, useId, useSyncExternalStore } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppPressable } from '@/components/buttons/AppPressable';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { createStyles, useTheme } from '@/styles/theme';
import { radii, shadows, sizes, spacing } from '@/styles/tokens';

import { getHostToast, hideToast, subscribeHost } from './toastStore';

export { hideToast, showToast } from './toastStore';

/** Clears the tab bar and a footer. */
const BOTTOM_OFFSET = 108;

const TONE_ICONS = {
  success: { name: 'check-circle', color: 'toastSuccess' },
  error: { name: 'error', color: 'toastError' },
  info: { name: 'info', color: 'toastAction' },
} as const;

/** While the keyboard is open, the toast is at the top, where the keyboard cannot cover it. */
export function ToastHost({ position = 'bottom' }: { position?: 'top' | 'bottom' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const hostId = useId();
  const subscribe = useCallback(
    (listener: () => void) => subscribeHost(hostId, listener),
    [hostId],
  );
  const toast = useSyncExternalStore(subscribe, () => getHostToast(hostId));
  if (!toast) return null;

  const { message, tone = 'success', action } = toast;
  const icon = TONE_ICONS[tone];
  const offset =
    position === 'top' || isKeyboardVisible
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <Row role="status" gap="none" style={[styles.toast, offset]}>
      <AppPressable role="none" onPress={hideToast} style={styles.message}>
        <MaterialIcons aria-hidden name={icon.name} size={20} color={colors[icon.color]} />
        <AppText variant="small" color="onSolid" fill>
          {message}
        </AppText>
      </AppPressable>
      {action && (
        <AppPressable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText variant="label" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.toastBackground,
    boxShadow: shadows.floating,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
  actionLabel: { color: colors.toastAction },
}));
