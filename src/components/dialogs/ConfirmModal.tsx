import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { FocusScrollView } from '@/components/layout/FocusScrollView';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { createStyles, type Tone } from '@/styles/theme';
import { radii, spacing } from '@/styles/tokens';

import { Overlay } from './Overlay';

interface ConfirmModalProps {
  visible?: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: Tone;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmModal({
  visible = true,
  title,
  message,
  confirmLabel,
  cancelLabel,
  tone = 'primary',
  loading,
  onConfirm,
  onCancel,
  children,
}: ConfirmModalProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!visible) return null;
  return (
    <Overlay justify="center" onClose={onCancel}>
      <Stack gap="xl" style={styles.dialog}>
        <FocusScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {message ? <AppText color="secondary">{message}</AppText> : null}
          {children}
        </FocusScrollView>
        <Stack gap="sm">
          <AppButton label={confirmLabel} tone={tone} loading={loading} onPress={onConfirm} />
          <AppButton
            label={cancelLabel ?? t('actions.cancel')}
            variant="tinted"
            size="medium"
            onPress={onCancel}
          />
        </Stack>
      </Stack>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    marginBottom: spacing.xxxl,
    padding: spacing.xl,
    borderWidth: 1,
    borderRadius: radii.lg,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm },
}));
