import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/data/RowGroup';
import { ActionSheet } from '@/components/dialogs/ActionSheet';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useRole } from '@/hooks/session/useRole';
import type { Product } from '@/models/products';
import type { Lot } from '@/models/stock';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { DiscardSheet } from '@/screens/movements/DiscardSheet';
import { LotCorrectionSheet } from '@/screens/movements/LotCorrectionSheet';
import { useGetProductLotsQuery } from '@/services/entities/stock';
import { formatLot, joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

import { LotRow } from './LotRow';
import { SectionPlaceholder } from './SectionPlaceholder';

interface OpenSheet {
  name: 'actions' | 'discard' | 'correction';
  lot: Lot;
}

export function LotsSection({ product }: { product: Product }) {
  const { t } = useTranslation(['products', 'movements']);
  const navigation = useAppNavigation();
  const { canManage } = useRole();
  const disabledReason = useIsOnline() ? null : t('errors.offline');
  const query = useGetProductLotsQuery(product.id);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);

  const lots = query.currentData ?? [];
  const firstUsableLot = lots.length > 1 ? lots.find((lot) => !lot.is_expired) : undefined;

  return (
    <>
      <SectionHeading title={t('detail.batches')} />
      {lots.length > 0 ? (
        <RowGroup>
          {lots.map((lot) => (
            <LotRow
              key={`${lot.lot}/${lot.expiry_date}`}
              lot={lot}
              isUsedFirst={lot === firstUsableLot}
              onPress={() => setSheet({ name: 'actions', lot })}
            />
          ))}
        </RowGroup>
      ) : (
        <SectionPlaceholder query={query} emptyMessage={t('detail.noBatches')} />
      )}
      {sheet?.name === 'actions' && (
        <ActionSheet
          title={formatLot(sheet.lot.lot)}
          subtitle={joinDetails(
            product.name,
            formatQuantityWithUnit(sheet.lot.quantity, product.unit),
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
      {sheet?.name === 'correction' && <LotCorrectionSheet lot={sheet.lot} onClose={closeSheet} />}
    </>
  );
}
