import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import type { DeliveryNoteLine } from '@/models/deliveryNotes';

export function LineWarnings({ line }: { line: DeliveryNoteLine }) {
  const { t } = useTranslation('deliveryNotes');
  if (!line.is_recalled && !line.is_expired && !line.is_unordered) return null;
  return (
    <Row wrap>
      {line.is_recalled && <StatusPill icon="block" tone="danger" label={t('line.recalled')} />}
      {line.is_expired && <StatusPill icon="event-busy" tone="danger" label={t('lots.expired')} />}
      {line.is_unordered && (
        <StatusPill icon="info-outline" tone="info" label={t('line.unordered')} />
      )}
    </Row>
  );
}
