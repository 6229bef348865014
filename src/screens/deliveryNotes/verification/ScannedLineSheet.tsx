import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { Row } from '@/components/layout/Row';
import { Notice } from '@/components/ui/Notice';
import { isAnotherLot } from '@/hooks/deliveryNotes/useLineScanner';
import type { NoteVerification } from '@/hooks/deliveryNotes/useNoteVerification';
import type { DeliveryNoteLine } from '@/models/deliveryNotes';
import type { ScannedProduct } from '@/models/scan';
import { joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

import { AddLotButton } from './AddLotButton';
import { LineCheckButtons } from './LineCheckButtons';
import { LineFields } from './LineFields';

interface ScannedLineSheetProps {
  line: DeliveryNoteLine;
  product: ScannedProduct;
  verification: NoteVerification;
}

export function ScannedLineSheet({
  line,
  product,
  verification: { lineForm, lineActions, scanner },
}: ScannedLineSheetProps) {
  const { t } = useTranslation('deliveryNotes');
  const { lot, expiry_date, is_lot_ambiguous } = product.scan;
  const hasLotConflict =
    isAnotherLot(product, line.lot) && isAnotherLot(product, lineForm.values.lot);
  const expected =
    line.expected_quantity && formatQuantityWithUnit(line.expected_quantity, line.unit);

  return (
    <BottomSheet
      title={line.product_name}
      subtitle={joinDetails(
        expected && t('line.expected', { expected }),
        line.check !== 'unchecked' && t('scanner.alreadyChecked'),
      )}
      footer={<LineCheckButtons lineForm={lineForm} onChecked={scanner.continueAfterCheck} />}
      onClose={scanner.resume}
    >
      {product.recall_id && <Notice tone="danger" message={t('scanner.recalled', { lot })} />}
      {is_lot_ambiguous && <Notice tone="warning" message={t('scanner.ambiguousLot')} />}
      {hasLotConflict && (
        <Notice
          tone="warning"
          message={t('scanner.otherLot', { scannedLot: lot, lineLot: line.lot })}
        >
          <Row wrap gap="none" justify="space-between">
            <AppButton
              variant="text"
              icon="add"
              label={t('scanner.addLot', { lot })}
              onPress={() => lineActions.splitLine(line, { lot: lot ?? '', expiry_date })}
            />
            <AppButton
              variant="text"
              label={t('scanner.replaceLot')}
              onPress={() => lineForm.fillFromScan(product.scan)}
            />
          </Row>
        </Notice>
      )}
      <LineFields lineForm={lineForm} unit={line.unit} onScan={scanner.resume} />
      {!hasLotConflict && !lineForm.isReportingDiscrepancy && (
        <Row>
          <AddLotButton line={line} lineActions={lineActions} />
        </Row>
      )}
    </BottomSheet>
  );
}
