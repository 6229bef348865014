import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { FormFooter } from '@/components/layout/FormFooter';
import { Row } from '@/components/layout/Row';
import type { LineForm } from '@/hooks/deliveryNotes/useLineForm';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import type { DeliveryNote } from '@/models/deliveryNotes';

interface LineCheckButtonsProps {
  lineForm: LineForm;
  onChecked?: (note: DeliveryNote) => void;
}

/** While a discrepancy's comment is being written, the main button saves that discrepancy. */
export function LineCheckButtons({ lineForm, onChecked }: LineCheckButtonsProps) {
  const { t } = useTranslation('deliveryNotes');
  const isOnline = useIsOnline();
  const { isReportingDiscrepancy, setIsReportingDiscrepancy, checkLine, isSaving } = lineForm;

  if (isReportingDiscrepancy) {
    return (
      <FormFooter
        secondary={{ label: t('actions.cancel'), onPress: () => setIsReportingDiscrepancy(false) }}
        primary={{
          label: t('line.saveDiscrepancy'),
          loading: isSaving,
          disabled: !isOnline,
          onPress: () => checkLine('discrepancy', onChecked),
        }}
      />
    );
  }
  return (
    <Row gap="md" align="stretch">
      <AppButton
        variant="tinted"
        tone="warning"
        icon="warning-amber"
        label={t('check.discrepancy')}
        style={styles.button}
        onPress={() => setIsReportingDiscrepancy(true)}
      />
      <AppButton
        tone="success"
        icon="check"
        label={t('check.ok')}
        loading={isSaving}
        disabled={!isOnline}
        style={styles.button}
        onPress={() => checkLine('ok', onChecked)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
