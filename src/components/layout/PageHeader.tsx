import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/ui/AppText';
import { fontScaleLimits, spacing } from '@/styles/tokens';

import { Row } from './Row';
import { Stack } from './Stack';

export interface PageHeaderProps {
  title?: string;
  subtitle?: string;
  /** Icon buttons, a status pill or an action menu. */
  actions?: ReactNode;
}

export function PageHeader({ title, subtitle, actions }: PageHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canGoBack = navigation.canGoBack();
  return (
    <Row gap="xs" style={styles.header}>
      {canGoBack && (
        <IconButton
          icon="arrow-back"
          label={t('actions.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Stack gap="none" fill style={!canGoBack && styles.titleWithoutBack}>
        <AppText
          variant="subtitle"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Stack>
      <Row gap="none">{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  titleWithoutBack: { paddingLeft: spacing.md },
});
