import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { useTheme, type Tone } from '@/styles/theme';
import { radii, spacing } from '@/styles/tokens';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'info-outline',
  success: 'check-circle-outline',
  warning: 'warning-amber',
  danger: 'error-outline',
  info: 'info-outline',
  neutral: 'info-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'primary', icon, children }: NoticeProps) {
  const backgroundColor = useTheme().tones[tone].background;
  const isAlert = tone === 'danger' || tone === 'warning';
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Row accessible role={isAlert ? 'alert' : undefined} aria-live="polite" align="flex-start">
        <AppIcon name={icon ?? TONE_ICONS[tone]} size={20} color={tone} />
        <Stack gap="xs" fill>
          {title ? (
            <AppText variant="label" color={tone}>
              {title}
            </AppText>
          ) : null}
          <AppText variant={title ? 'small' : 'label'} color={tone}>
            {message}
          </AppText>
        </Stack>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.sm,
  },
});
