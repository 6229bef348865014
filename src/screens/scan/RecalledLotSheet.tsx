import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { FormFooter } from '@/components/layout/FormFooter';
import { Stack } from '@/components/layout/Stack';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import type { ScannedProduct } from '@/models/scan';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/styles/theme';
import { radii, spacing } from '@/styles/tokens';
import { formatLot, joinDetails } from '@/utils/text';

interface RecalledLotSheetProps {
  product: ScannedProduct;
  recallId: string;
  onClose: () => void;
}

/** Takes the place of any form for a package whose lot is recalled. */
export function RecalledLotSheet({ product, recallId, onClose }: RecalledLotSheetProps) {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const navigation = useAppNavigation();

  function openRecall() {
    onClose();
    navigation.navigate('RecallDetail', { recallId });
  }

  return (
    <BottomSheet
      title={product.name}
      subtitle={joinDetails(product.sku, formatLot(product.scan.lot))}
      onClose={onClose}
      footer={
        <FormFooter
          secondary={{ label: t('recalled.open'), onPress: openRecall }}
          primary={{ label: t('recalled.dismiss'), onPress: onClose }}
        />
      }
    >
      <Stack
        accessible
        role="alert"
        aria-live="assertive"
        gap="sm"
        align="center"
        style={styles.warning}
      >
        <AppIcon name="dangerous" size={64} color="onSolid" />
        <AppText variant="headline" color="onSolid" align="center">
          {t('recalled.title')}
        </AppText>
        <AppText color="onSolid" align="center">
          {t('recalled.message', { lot: product.scan.lot })}
        </AppText>
      </Stack>
    </BottomSheet>
  );
}

const useStyles = createStyles(({ tones }) => ({
  warning: { padding: spacing.xxl, borderRadius: radii.md, backgroundColor: tones.danger.solid },
}));
