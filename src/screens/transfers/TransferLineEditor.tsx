import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { QuantityStepper } from '@/components/form/QuantityStepper';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import type { TransferLineValues, TransferValues } from '@/hooks/transfers/transferValues';
import { useGetProductLotsQuery } from '@/services/entities/stock';
import { spacing } from '@/styles/tokens';
import { formatLot } from '@/utils/text';

import { formatAvailability, LotChoiceSheet } from './LotChoiceSheet';

interface TransferLineEditorProps {
  control: Control<TransferValues>;
  index: number;
  product: TransferLineValues['product'];
  onRemove: () => void;
}

export function TransferLineEditor({ control, index, product, onRemove }: TransferLineEditorProps) {
  const { t } = useTranslation('transfers');
  const quantity = useController({ control, name: `lines.${index}.quantity` });
  const { field: lotChoice } = useController({ control, name: `lines.${index}.lotChoice` });
  const lots = useGetProductLotsQuery(product.id).currentData?.filter((lot) => !lot.is_expired);
  const [isChoosingLot, setIsChoosingLot] = useState(false);
  const { name, unit } = product;

  return (
    <>
      <RowGroup>
        <Stack gap="xs" style={styles.main}>
          <Row align="flex-start">
            <AppText variant="bodyStrong" fill>
              {name}
            </AppText>
            <IconButton
              icon="close"
              color="secondary"
              label={t('form.removeLine', { name })}
              style={styles.remove}
              onPress={onRemove}
            />
          </Row>
          <QuantityStepper
            label={t('form.quantityOf', { name })}
            unit={unit}
            value={quantity.field.value}
            error={quantity.fieldState.error?.message}
            onChange={quantity.field.onChange}
          />
        </Stack>
        <ListRow
          title={lotChoice.value ? formatLot(lotChoice.value.lot) : t('form.earliestExpiry')}
          subtitle={lots && formatAvailability(lots, lotChoice.value, unit)}
          trailing={<AppIcon name="expand-more" color="secondary" />}
          onPress={() => setIsChoosingLot(true)}
        />
      </RowGroup>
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
  main: { paddingVertical: spacing.md },
  // The touch target extends over the card's padding, and stops short of the stepper.
  remove: { marginTop: -spacing.md, marginBottom: -spacing.xs, marginRight: -spacing.sm },
});
