import { StyleSheet } from 'react-native';

import { AppButton, type AppButtonProps } from '@/components/buttons/AppButton';
import { AppText } from '@/components/ui/AppText';

import { Row } from './Row';
import { Stack } from './Stack';

interface FormFooterProps {
  primary: AppButtonProps;
  secondary?: AppButtonProps;
  /** Disables the primary action and is shown above it. */
  disabledReason?: string | null;
}

/** The `footer` of a `PageLayout` or a `BottomSheet`. */
export function FormFooter({ primary, secondary, disabledReason }: FormFooterProps) {
  return (
    <Stack gap="sm">
      {disabledReason ? (
        <AppText variant="caption" color="secondary" align="center" aria-live="polite">
          {disabledReason}
        </AppText>
      ) : null}
      <Row gap="md" align="stretch">
        {secondary && <AppButton variant="tinted" style={styles.secondary} {...secondary} />}
        <AppButton
          style={styles.primary}
          accessibilityHint={disabledReason ?? undefined}
          {...primary}
          disabled={Boolean(disabledReason) || primary.disabled}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  secondary: { minWidth: '32%', maxWidth: '48%' },
  primary: { flex: 1 },
});
