import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/data/EmptyState';
import { QueryPlaceholder } from '@/components/data/QueryPlaceholder';
import { PageLayout } from '@/components/layout/PageLayout';
import type { ScreenProps } from '@/navigation/types';
import { useGetTransferDestinationsQuery } from '@/services/entities/transfers';

import { TransferForm } from './TransferForm';

export function NewTransferScreen({ navigation, route }: ScreenProps<'NewTransfer'>) {
  const { t } = useTranslation('transfers');
  const query = useGetTransferDestinationsQuery();
  const destinations = query.data;

  if (destinations?.[0]) {
    const destinationCenterId = destinations.length === 1 ? destinations[0].id : '';
    const defaultValues = { destinationCenterId, lines: [], ...route.params };
    return <TransferForm destinations={destinations} defaultValues={defaultValues} />;
  }
  return (
    <PageLayout scrollable title={t('new')}>
      {destinations ? (
        <EmptyState
          icon="domain"
          title={t('form.noDestinations')}
          message={t('form.noDestinationsHint')}
          action={{ label: t('backToList'), variant: 'tinted', onPress: navigation.goBack }}
        />
      ) : (
        <QueryPlaceholder query={query} rowCount={2} />
      )}
    </PageLayout>
  );
}
