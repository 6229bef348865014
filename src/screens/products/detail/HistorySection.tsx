import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/data/RowGroup';
import { SectionHeading } from '@/components/layout/SectionHeading';
import type { Movement } from '@/models/stock';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MovementRow } from '@/screens/movements/MovementRow';
import { MovementSheet } from '@/screens/movements/MovementSheet';
import { SectionPlaceholder } from '@/screens/shared/SectionPlaceholder';
import { useGetRecentMovementsQuery } from '@/services/entities/stock';

export function HistorySection({ productId }: { productId: string }) {
  const { t } = useTranslation('products');
  const navigation = useAppNavigation();
  const query = useGetRecentMovementsQuery(productId);
  const [openMovement, setOpenMovement] = useState<Movement | null>(null);
  const page = query.currentData;
  const seeAll = {
    label: t('detail.seeAll'),
    onPress: () => navigation.push('Movements', { productId }),
  };
  return (
    <>
      <SectionHeading title={t('detail.history')} action={page?.next_cursor ? seeAll : undefined} />
      {page?.items.length ? (
        <RowGroup>
          {page.items.map((movement) => (
            <MovementRow key={movement.id} movement={movement} onPress={setOpenMovement} />
          ))}
        </RowGroup>
      ) : (
        <SectionPlaceholder query={query} emptyMessage={page && t('detail.noHistory')} />
      )}
      {openMovement && (
        <MovementSheet movement={openMovement} onClose={() => setOpenMovement(null)} />
      )}
    </>
  );
}
