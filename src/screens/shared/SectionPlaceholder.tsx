import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/buttons/AppButton';
import type { QueryState } from '@/components/data/QueryPlaceholder';
import { SkeletonList } from '@/components/data/SkeletonList';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useIsOnline } from '@/hooks/session/useIsOnline';

interface SectionPlaceholderProps {
  query: QueryState;
  /** Given once the section has loaded and is empty. */
  emptyMessage?: string;
}

/** The loading, error or empty state of a section that has no rows to show. */
export function SectionPlaceholder({ query, emptyMessage }: SectionPlaceholderProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLoaded = emptyMessage !== undefined;

  if (!isLoaded && (query.isFetching || !query.error)) return <SkeletonList rowCount={1} />;

  const errorMessage = t(isOnline ? 'lists.loadFailed' : 'lists.unavailableOffline');
  return (
    <Card>
      <Row>
        <AppText variant="small" color="secondary" fill>
          {isLoaded ? emptyMessage : errorMessage}
        </AppText>
        {!isLoaded && isOnline && (
          <AppButton variant="text" label={t('actions.retry')} onPress={query.refetch} />
        )}
      </Row>
    </Card>
  );
}
