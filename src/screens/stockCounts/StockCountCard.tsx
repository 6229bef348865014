import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { StockCount } from '@/models/stockCounts';
import { formatTimestamp } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { CountProgress } from './CountProgress';
import { CountStatusPill } from './CountStatusPill';

export function StockCountCard({ count, onPress }: { count: StockCount; onPress: () => void }) {
  const { t } = useTranslation('stockCounts');
  const timeZone = useTimeZone();
  return (
    <Card onPress={onPress} gap="sm">
      <Row>
        <AppText variant="bodyStrong" fill>
          {t('title', { number: count.number })}
        </AppText>
        <CountStatusPill status={count.status} />
      </Row>
      <CountProgress count={count} />
      <AppText variant="caption" color="secondary">
        {joinDetails(
          formatTimestamp(count.created_at, timeZone),
          count.created_by_name,
          count.difference_count > 0 && t('differenceCount', { count: count.difference_count }),
        )}
      </AppText>
    </Card>
  );
}
