import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { NoticeAction } from '@/screens/documents/NoticeAction';

/** Names what "Draft orders by supplier" had to leave out. */
export function UnassignedProductsNotice({ count }: { count: number }) {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  return (
    <Notice tone="warning" message={t('bySupplier.unassigned', { count })}>
      <NoticeAction
        tone="warning"
        label={t('bySupplier.showAlerts')}
        onPress={() => navigation.navigate('Alerts')}
      />
    </Notice>
  );
}
