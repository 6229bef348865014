import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/buttons/AppPressable';
import { showToast } from '@/components/dialogs/toast';
import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { createStyles } from '@/styles/theme';
import { fontWeights, radii, shadows, sizes, spacing } from '@/styles/tokens';

import type { TabRoutes } from './types';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  HomeTab: 'home',
  StockTab: 'inventory',
  ScanTab: 'qr-code-scanner',
  OrdersTab: 'local-shipping',
  DeliveryNotesTab: 'receipt-long',
  MoreTab: 'menu',
};

interface TabButtonProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation('session');
  const styles = useStyles();
  const offlineReason = useOfflineReason();
  const isScan = name === 'ScanTab';
  const disabledReason = isScan ? offlineReason : null;
  const isDisabled = disabledReason !== null;
  const color = isSelected ? 'primary' : 'secondary';
  const label = t(`tabs.${name}`);
  const explainDisabled = () =>
    disabledReason && showToast({ message: disabledReason, tone: 'info' });

  return (
    // A disabled button passes its touch to this view, which says why.
    <View
      style={styles.slot}
      onStartShouldSetResponder={() => isDisabled}
      onResponderRelease={explainDisabled}
    >
      <AppPressable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.button}
      >
        {isScan ? (
          <View style={[styles.scanCircle, isDisabled && styles.disabledCircle]}>
            <AppIcon name={TAB_ICONS[name]} size={26} color="onSolid" />
          </View>
        ) : (
          <AppIcon name={TAB_ICONS[name]} color={color} />
        )}
        <AppText
          variant="caption"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          align="center"
          style={[styles.label, isSelected && styles.selectedLabel]}
        >
          {label}
        </AppText>
      </AppPressable>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  slot: { flex: 1 },
  button: {
    height: 64,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  scanCircle: {
    width: sizes.mainAction,
    height: sizes.mainAction,
    // Takes the height of a plain icon, and rises above the bar with the rest.
    marginTop: -spacing.xxxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.round,
    borderColor: colors.surface,
    backgroundColor: tones.primary.solid,
    boxShadow: shadows.floating,
  },
  disabledCircle: { backgroundColor: colors.inputBorder },
  // Wider than its slot, which "Delivery notes" exceeds on a small phone.
  label: { minWidth: 88, pointerEvents: 'none' },
  selectedLabel: { fontWeight: fontWeights.bold },
}));
