import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { Notice } from '@/components/ui/Notice';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Names what "Draft orders by supplier" had to leave out. */
export function UnassignedProductsNotice({ count }: { count: number }) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  return (
    <Notice tone="warning" message={t('bySupplier.unassigned', { count })}>
      <AppButton
        variant="text"
        tone="warning"
        label={t('bySupplier.showAlerts')}
        onPress={() => navigation.navigate('Alerts')}
      />
    </Notice>
  );
}
