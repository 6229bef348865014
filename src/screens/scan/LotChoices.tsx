import { useTranslation } from 'react-i18next';

import { useToday } from '@/components/ComponentContext';
import { RowGroup } from '@/components/data/RowGroup';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { Stack } from '@/components/layout/Stack';
import { Notice } from '@/components/ui/Notice';
import type { ExitAllocation } from '@/hooks/scan/useExitAllocation';
import { translateError } from '@/locales/translateError';
import { formatExpiryDate } from '@/utils/dates';
import { formatLot } from '@/utils/text';

/** Asks which package leaves when the scanned lot is not the one that FEFO proposes. */
export function LotChoices({ allocation }: { allocation: ExitAllocation }) {
  const { t } = useTranslation('scan');
  const today = useToday();
  if (!allocation.lotConflict) return null;

  const { scannedLot, scanned, proposedLot } = allocation.lotConflict;
  const scannedAllocation = scanned.preview?.allocation.at(0);
  const scannedDescription = scanned.error
    ? translateError(scanned.error, 'scan')
    : scannedAllocation && formatExpiryDate(scannedAllocation.expiry_date, today);

  return (
    <Stack gap="sm">
      {allocation.needsLotChoice && (
        <Notice tone="warning" icon="swap-horiz" message={t('lotChoice.question')} />
      )}
      <RowGroup>
        <ChoiceRow
          label={t('lotChoice.proposed', { lot: formatLot(proposedLot.lot) })}
          description={formatExpiryDate(proposedLot.expiry_date, today)}
          checked={allocation.lotChoice === 'proposed'}
          onPress={() => allocation.chooseLot('proposed')}
        />
        <ChoiceRow
          label={t('lotChoice.scanned', { lot: formatLot(scannedLot) })}
          description={scannedDescription}
          checked={allocation.lotChoice === 'scanned'}
          disabled={Boolean(scanned.error)}
          onPress={() => allocation.chooseLot('scanned')}
        />
      </RowGroup>
    </Stack>
  );
}
