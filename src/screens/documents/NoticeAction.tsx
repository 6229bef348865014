import { StyleSheet } from 'react-native';

import { AppButton, type AppButtonProps } from '@/components/buttons/AppButton';
import { spacing } from '@/styles/tokens';

/** A text button inside a `Notice`, aligned with its message. */
export function NoticeAction(buttonProps: AppButtonProps) {
  return <AppButton variant="text" style={styles.action} {...buttonProps} />;
}

const styles = StyleSheet.create({
  action: {
    alignSelf: 'flex-start',
    marginLeft: spacing.xl + spacing.sm,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
