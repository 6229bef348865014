import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppPressable } from '@/components/buttons/AppPressable';
import { Row } from '@/components/layout/Row';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { useActiveCenter } from '@/hooks/session/useActiveCenter';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ContentColor } from '@/styles/theme';
import { sizes, type TextVariant, typography } from '@/styles/tokens';

interface CenterButtonProps {
  variant?: TextVariant;
  color?: ContentColor;
  style?: StyleProp<ViewStyle>;
}

/** Names the active center and opens the center picker. */
export function CenterButton({ variant = 'label', color = 'primary', style }: CenterButtonProps) {
  const { t } = useTranslation('session');
  const navigation = useAppNavigation();
  const { name } = useActiveCenter();

  return (
    <AppPressable
      aria-label={t('centers.change', { name })}
      onPress={() => navigation.navigate('CenterPicker')}
      style={[styles.button, style]}
    >
      <Row gap="xs">
        <AppText variant={variant} color={color} numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <AppIcon name="expand-more" size={typography[variant].lineHeight} color={color} />
      </Row>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  name: { flexShrink: 1 },
});
