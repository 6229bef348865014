import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { QuantityStepper } from '@/components/form/QuantityStepper';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { NewLineValues, NewNoteValues } from '@/hooks/deliveryNotes/schemas';
import { spacing } from '@/styles/tokens';
import { formatCalendarDate } from '@/utils/dates';
import { formatLot, joinDetails } from '@/utils/text';

interface NewLineCardProps {
  line: NewLineValues;
  index: number;
  onRemove: () => void;
}

export function NewLineCard({ line, index, onRemove }: NewLineCardProps) {
  const { t } = useTranslation('deliveryNotes');
  const { control } = useFormContext<NewNoteValues>();
  const { field, fieldState } = useController({ control, name: `lines.${index}.quantity` });
  const name = line.product_name;
  const details = joinDetails(
    line.lot && formatLot(line.lot),
    line.expiry_date && formatCalendarDate(line.expiry_date),
  );
  return (
    <Card gap="xs">
      <Row align="flex-start">
        <AppText variant="bodyStrong" fill>
          {name}
        </AppText>
        <IconButton
          icon="close"
          color="secondary"
          label={t('removeNamed', { name })}
          style={styles.removeButton}
          onPress={onRemove}
        />
      </Row>
      <Row>
        <AppText variant="caption" color="secondary" fill>
          {details || t('form.quantityOnNote')}
        </AppText>
        <QuantityStepper
          size="compact"
          label={t('form.quantityOf', { name })}
          unit={line.unit}
          value={field.value}
          onChange={field.onChange}
        />
      </Row>
      {fieldState.error && (
        <AppText variant="captionStrong" color="danger" role="alert">
          {fieldState.error.message}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginTop: -spacing.md, marginRight: -spacing.sm, marginBottom: -spacing.xs },
});
