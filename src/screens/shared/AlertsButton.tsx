import type { StyleProp, ViewStyle } from 'react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/ui/AppText';
import { useAlertCount } from '@/hooks/alerts/useAlertCount';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { type ContentColor, createStyles } from '@/styles/theme';
import { radii, spacing } from '@/styles/tokens';

const MAX_SHOWN_COUNT = 99;

interface AlertsButtonProps {
  color?: ContentColor;
  style?: StyleProp<ViewStyle>;
}

export function AlertsButton({ color, style }: AlertsButtonProps) {
  const { t } = useTranslation('session');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const alertCount = useAlertCount();

  return (
    <View>
      <IconButton
        icon="notifications-none"
        color={color}
        style={style}
        label={alertCount ? t('header.alertCount', { count: alertCount }) : t('header.alerts')}
        onPress={() => navigation.navigate('Alerts')}
      />
      {alertCount > 0 && (
        <View aria-hidden style={styles.count}>
          <AppText
            numberOfLines={1}
            variant="captionStrong"
            color="onSolid"
            maxFontSizeMultiplier={1.2}
          >
            {alertCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : alertCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  count: {
    position: 'absolute',
    top: 0,
    right: -2,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: tones.danger.solid,
    pointerEvents: 'none',
  },
}));
