import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { QueryPlaceholder } from '@/components/data/QueryPlaceholder';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { UnsavedChangesModal } from '@/components/dialogs/UnsavedChangesModal';
import { FormFooter } from '@/components/layout/FormFooter';
import { Notice } from '@/components/ui/Notice';
import { hasLot, type LotIdentity } from '@/hooks/stockCounts/countRows';
import { useCountForm } from '@/hooks/stockCounts/useCountForm';
import type { CountProduct } from '@/models/stockCounts';
import { getLotKey } from '@/screens/shared/lotKey';
import { useGetCountProductQuery } from '@/services/entities/stockCounts';
import { formatLot } from '@/utils/text';

import { CountLotInput } from './CountLotInput';
import { FoundLotModal } from './FoundLotModal';

interface CountSheetProps {
  countId: string;
  productId: string;
  scannedLot?: LotIdentity;
  /** Also called after a successful save. */
  onClose: () => void;
}

/** Counts the lots of one product. Mount it while it is open. */
export function CountSheet(props: CountSheetProps) {
  const { t } = useTranslation('stockCounts');
  const query = useGetCountProductQuery({ countId: props.countId, productId: props.productId });
  if (query.data) return <CountForm {...props} product={query.data} />;
  return (
    <BottomSheet title={t('form.title')} onClose={props.onClose}>
      {query.data === null ? (
        <Notice tone="warning" message={t('errors.product_not_in_count')} />
      ) : (
        <QueryPlaceholder query={query} rowCount={2} />
      )}
    </BottomSheet>
  );
}

function CountForm({
  countId,
  product,
  scannedLot,
  onClose,
}: CountSheetProps & { product: CountProduct }) {
  const { t } = useTranslation('stockCounts');
  const form = useCountForm(countId, product, onClose);
  const [dialog, setDialog] = useState<'foundLot' | 'leave' | null>(null);
  const unlistedLot = scannedLot && !hasLot(form.rows, scannedLot) ? scannedLot : undefined;

  return (
    <BottomSheet
      title={product.name}
      subtitle={t('form.subtitle')}
      onClose={form.isDirty ? () => setDialog('leave') : onClose}
      footer={
        <FormFooter
          disabledReason={form.disabledReason}
          primary={{
            label: t('form.save'),
            icon: 'check',
            loading: form.isPending,
            onPress: form.saveCount,
          }}
        />
      }
    >
      {product.lots.some((lot) => lot.needs_recount) && (
        <Notice tone="danger" message={t('form.recount')} />
      )}
      {unlistedLot && (
        <Notice tone="warning" message={t('form.unlistedLot', { lot: formatLot(unlistedLot.lot) })}>
          <AppButton
            size="medium"
            tone="warning"
            label={t('form.addScannedLot')}
            onPress={() => form.addLot(unlistedLot)}
          />
        </Notice>
      )}
      {form.rows.map((row, index) => (
        <CountLotInput
          key={getLotKey(row)}
          row={row}
          unit={product.unit}
          onChange={(quantityText) => form.setQuantityText(index, quantityText)}
        />
      ))}
      <AppButton
        variant="dashed"
        size="medium"
        icon="add"
        label={t('form.addLot')}
        onPress={() => setDialog('foundLot')}
      />
      {dialog === 'foundLot' && (
        <FoundLotModal
          rows={form.rows}

          onAdd={(lot) => {
            form.addLot(lot);
            setDialog(null);
          }}
          onCancel={() => setDialog(null)}
        />
      )}
      {dialog === 'leave' && (
        <UnsavedChangesModal onLeave={onClose} onStay={() => setDialog(null)} />
      )}
    </BottomSheet>
  );
}
