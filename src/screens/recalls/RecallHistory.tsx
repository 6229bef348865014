import { useTranslation } from 'react-i18next';

import { useTimeZone } from '@/components/ComponentContext';
import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import type { Recall } from '@/models/recalls';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatTimestamp } from '@/utils/dates';

export function RecallHistory({ recall }: { recall: Recall }) {
  const { t } = useTranslation('recalls');
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const createdAt = formatTimestamp(recall.created_at, timeZone);

  return (
    <RowGroup>
      <ListRow
        icon="block"
        tone="danger"
        title={t('detail.recalledBy', { name: recall.created_by_name })}
        subtitle={recall.comment ? `${createdAt}\n${recall.comment}` : createdAt}
      />
      {recall.lifted_at && (
        <ListRow
          icon="restore"
          tone="neutral"
          title={t('detail.liftedBy', { name: recall.lifted_by_name })}
          subtitle={formatTimestamp(recall.lifted_at, timeZone)}
        />
      )}
      <ListRow
        icon="manage-search"
        title={t('detail.trace')}
        subtitle={t('detail.traceHint')}
        onPress={() => navigation.push('LotTrace', { lot: recall.lot })}
      />
    </RowGroup>
  );
}
