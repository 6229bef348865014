import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { NoteVerification } from '@/hooks/deliveryNotes/useNoteVerification';
import type { DeliveryNoteLine } from '@/models/deliveryNotes';
import { formatQuantity } from '@/utils/quantities';

import { AddLotButton } from './AddLotButton';
import { LineCheckButtons } from './LineCheckButtons';
import { LineFields } from './LineFields';
import { LineWarnings } from './LineWarnings';

interface OpenLineCardProps {
  line: DeliveryNoteLine;
  verification: NoteVerification;
}

export function OpenLineCard({
  line,
  verification: { lineForm, lineActions, scanner },
}: OpenLineCardProps) {
  const { t } = useTranslation('deliveryNotes');
  const [isRemoving, setIsRemoving] = useState(false);
  return (
    <Card selected>
      <Row wrap justify="space-between" style={styles.title}>
        {' '}
        <AppText variant="bodyStrong" style={styles.name}>
          {line.product_name}
        </AppText>
        {line.expected_quantity !== null && (
          <AppText variant="small" color="secondary">
            {t('line.expected', { expected: formatQuantity(line.expected_quantity) })}
          </AppText>
        )}
      </Row>
      <LineWarnings line={line} />
      <LineFields lineForm={lineForm} unit={line.unit} onScan={scanner.open} />
      {!lineForm.isReportingDiscrepancy && (
        <Row justify="space-between" wrap gap="none">
          <AddLotButton line={line} lineActions={lineActions} />
          <AppButton
            variant="text"
            tone="neutral"
            label={t('actions.remove')}
            onPress={() => setIsRemoving(true)}
          />
        </Row>
      )}
      <LineCheckButtons lineForm={lineForm} />
      <ConfirmModal
        visible={isRemoving}
        title={t('line.removeTitle')}
        message={t('line.removeMessage', { name: line.product_name })}
        confirmLabel={t('line.removeLine')}
        tone="danger"
        loading={lineActions.isPending}
        onConfirm={() => lineActions.removeLine(line.id)}
        onCancel={() => setIsRemoving(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { rowGap: 0 },
  name: { flexShrink: 1 },
});
