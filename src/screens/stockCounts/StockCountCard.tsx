import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import type { StockCount } from '@/models/stockCounts';
import { DocumentCard } from '@/screens/documents/DocumentCard';
import { formatTimestamp } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { CountProgress } from './CountProgress';
import { CountStatusPill } from './CountStatusPill';

export function StockCountCard({ count, onPress }: { count: StockCount; onPress: () => void }) {
  const { t } = useTranslation('stockCounts');
  const timeZone = useTimeZone();
  return (
    <DocumentCard
      title={t('title', { number: count.number })}
      statusPill={<CountStatusPill status={count.status} />}
      details={joinDetails(
        formatTimestamp(count.created_at, timeZone),
        count.created_by_name,
        count.difference_count > 0 && t('differenceCount', { count: count.difference_count }),
      )}
      onPress={onPress}
    >
      <CountProgress count={count} />
    </DocumentCard>
  );
}
