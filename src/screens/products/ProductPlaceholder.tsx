import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/data/EmptyState';
import { QueryPlaceholder, type QueryState } from '@/components/data/QueryPlaceholder';
import { PageLayout } from '@/components/layout/PageLayout';

interface ProductPlaceholderProps {
  query: QueryState;
  isDeleted: boolean;
}

/** The page of a product that is loading, failed to load or was deleted. */
export function ProductPlaceholder({ query, isDeleted }: ProductPlaceholderProps) {
  const { t } = useTranslation('products');
  return (
    <PageLayout title={t('detail.title')} scrollable>
      {isDeleted ? (
        <EmptyState
          icon="delete-outline"
          tone="neutral"
          title={t('detail.deletedTitle')}
          message={t('detail.deletedMessage')}
        />
      ) : (
        <QueryPlaceholder query={query} rowCount={3} />
      )}
    </PageLayout>
  );
}
