import type { ReactNode } from 'react';
import type { ControllerFieldState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { QuantityStepper } from '@/components/form/QuantityStepper';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/styles/tokens';
import type { Quantity } from '@/utils/quantities';

interface EditableLineCardProps {
  productName: string;
  unit: string;
  step?: Quantity;
  quantity: {
    field: { value: string; onChange: (value: string) => void };
    fieldState: ControllerFieldState;
  };
  onRemove: () => void;
  /** Shown beside the stepper. */
  children: ReactNode;
}

/** A line in the form of an order, a delivery note or a transfer. `quantity` is its `useController`. */
export function EditableLineCard({
  productName: name,
  unit,
  step,
  quantity: { field, fieldState },
  onRemove,
  children,
}: EditableLineCardProps) {
  const { t } = useTranslation('documents');
  return (
    <Card gap="xs">
      <Row align="flex-start">
        <AppText variant="bodyStrong" fill>
          {name}
        </AppText>
        <IconButton
          icon="close"
          color="secondary"
          label={t('remove', { name })}
          style={styles.remove}
          onPress={onRemove}
        />
      </Row>
      <Row wrap justify="flex-end">
        <Stack gap="xs" align="flex-start" style={styles.details}>
          {children}
        </Stack>
        <QuantityStepper
          size="compact"
          label={t('quantityOf', { name })}
          unit={unit}
          step={step}
          value={field.value}
          onChange={field.onChange}
        />
      </Row>
      {fieldState.error && (
        <AppText variant="captionStrong" color="danger" align="right" role="alert">
          {fieldState.error.message}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the card's padding, and stops short of the stepper.
  remove: { marginTop: -spacing.md, marginBottom: -spacing.xs, marginRight: -spacing.md },
  // A stepper that leaves less than this width moves to a row of its own.
  details: { flexGrow: 1, flexBasis: 112 },
});
