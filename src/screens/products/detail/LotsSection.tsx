import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/data/RowGroup';
import { ActionSheet } from '@/components/dialogs/ActionSheet';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import { useProductLots } from '@/hooks/products/useProductLots';
import { useRole } from '@/hooks/session/useRole';
import type { Product } from '@/models/products';
import type { ProductLot } from '@/models/stock';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { DiscardSheet } from '@/screens/movements/DiscardSheet';
import { LotCorrectionSheet } from '@/screens/movements/LotCorrectionSheet';
import { getLotKey } from '@/screens/shared/lotKey';
import { SectionPlaceholder } from '@/screens/shared/SectionPlaceholder';
import { formatLot, joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

import { LotRow } from './LotRow';

interface OpenSheet {
  name: 'actions' | 'discard' | 'correction';
  lot: ProductLot;
}

export function LotsSection({ product }: { product: Product }) {
  const { t } = useTranslation(['products', 'movements']);
  const navigation = useAppNavigation();
  const { canManage } = useRole();
  const disabledReason = useOfflineReason();
  const { lots, query } = useProductLots(product.id);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);

  const firstUsableLot = lots && lots.length > 1 ? lots.find((lot) => !lot.is_expired) : undefined;

  return (
    <>
      <SectionHeading title={t('detail.batches')} />
      {lots?.length ? (
        <RowGroup>
          {lots.map((lot) => (
            <LotRow
              key={getLotKey(lot)}
              lot={lot}
              isUsedFirst={lot === firstUsableLot}
              onPress={() => setSheet({ name: 'actions', lot })}
            />
          ))}
        </RowGroup>
      ) : (
        <SectionPlaceholder query={query} emptyMessage={lots && t('detail.noBatches')} />
      )}
      {sheet?.name === 'actions' && (
        <ActionSheet
          title={formatLot(sheet.lot.lot)}
          subtitle={joinDetails(
            formatQuantityWithUnit(sheet.lot.quantity, product.unit),
            product.name,
          )}
          onClose={closeSheet}
          actions={[
            {
              label: t('movements:discard.action'),
              icon: 'delete',
              tone: 'danger',
              disabledReason,
              onPress: () => setSheet({ ...sheet, name: 'discard' }),
            },
            canManage && {
              label: t('movements:correction.action'),
              icon: 'edit',
              disabledReason,
              onPress: () => setSheet({ ...sheet, name: 'correction' }),
            },
            sheet.lot.lot !== '' && {
              label: t('detail.traceLot'),
              icon: 'travel-explore',
              onPress: () =>
                navigation.navigate('LotTrace', { productId: product.id, lot: sheet.lot.lot }),
            },
          ]}
        />
      )}
      {sheet?.name === 'discard' && (
        <DiscardSheet product={product} lot={sheet.lot} onClose={closeSheet} />
      )}
      {sheet?.name === 'correction' && (
        <LotCorrectionSheet product={product} lot={sheet.lot} onClose={closeSheet} />
      )}
    </>
  );
}
