import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/buttons/AppPressable';
import { Row } from '@/components/layout/Row';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import type { TransferLineValues, TransferValues } from '@/hooks/transfers/transferValues';
import { EditableLineCard } from '@/screens/documents/EditableLineCard';
import { useGetProductLotsQuery } from '@/services/entities/stock';
import { sizes } from '@/styles/tokens';
import { formatLot } from '@/utils/text';

import { formatAvailability, LotChoiceSheet } from './LotChoiceSheet';

interface TransferLineCardProps {
  control: Control<TransferValues>;
  index: number;
  product: TransferLineValues['product'];
  onRemove: () => void;
}

export function TransferLineCard({ control, index, product, onRemove }: TransferLineCardProps) {
  const { t } = useTranslation('transfers');
  const quantity = useController({ control, name: `lines.${index}.quantity` });
  const { field: lotChoice } = useController({ control, name: `lines.${index}.lotChoice` });
  const lots = useGetProductLotsQuery(product.id).currentData?.filter((lot) => !lot.is_expired);
  const [isChoosingLot, setIsChoosingLot] = useState(false);
  const { name, unit } = product;

  return (
    <>
      <EditableLineCard productName={name} unit={unit} quantity={quantity} onRemove={onRemove}>
        <AppPressable
          accessibilityHint={t('form.takeFrom')}
          style={styles.lot}
          onPress={() => setIsChoosingLot(true)}
        >
          <Row gap="none">
            <AppText variant="label" color="primary" style={styles.lotName}>
              {lotChoice.value ? formatLot(lotChoice.value.lot) : t('form.earliestExpiry')}
            </AppText>
            <AppIcon name="expand-more" size={20} color="primary" />
          </Row>
          {lots && (
            <AppText variant="caption" color="secondary">
              {formatAvailability(lots, lotChoice.value, unit)}
            </AppText>
          )}
        </AppPressable>
      </EditableLineCard>
      {isChoosingLot && (
        <LotChoiceSheet
          product={product}
          lots={lots ?? []}
          value={lotChoice.value}
          onChange={lotChoice.onChange}
          onClose={() => setIsChoosingLot(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lot: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  lotName: { flexShrink: 1 },
});
