import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppButton } from '@/components/buttons/AppButton';
import { ModalWindow } from '@/components/dialogs/ModalWindow';
import { ToastHost } from '@/components/dialogs/toast';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { CameraLabel } from './CameraControls';

/** The full-screen window around a scanner.  */
export function ScannerWindow({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;

  return (
    <ModalWindow onClose={onClose}>
      {children}
      <View style={[styles.footer, { paddingBottom }]}>
        <AppButton variant="tinted" label={t('actions.done')} onPress={onClose} />
      </View>
      <ToastHost />
    </ModalWindow>
  );
}

export function ScannerTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  const styles = useStyles();
  return (
    <CameraLabel>
      <Stack gap="none" style={styles.titles}>
        <AppText
          variant="bodyStrong"
          color="onSolid"
          align="center"
          role="heading"
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="onSolid" align="center" aria-live="polite">
            {subtitle}
          </AppText>
        ) : null}
      </Stack>
    </CameraLabel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  titles: { flexShrink: 1 },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
}));
