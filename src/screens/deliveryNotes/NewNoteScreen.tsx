import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenOrders } from '@/hooks/deliveryNotes/useOpenOrders';
import type { ScreenProps } from '@/navigation/types';
import { DocumentPlaceholder } from '@/screens/documents/DocumentPlaceholder';

import { NewNoteEditor } from './new/NewNoteEditor';

export function NewNoteScreen({ route }: ScreenProps<'NewDeliveryNote'>) {
  const { t } = useTranslation('deliveryNotes');
  const { query, orders } = useOpenOrders();
  // The form copies outstanding quantities once, so it waits for a refetch that is under way.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && orders && !query.isFetching) setHasLoaded(true);

  if (!hasLoaded) return <DocumentPlaceholder title={t('newNote')} query={query} />;

  const initialOrder = orders?.find(({ id }) => id === route.params?.orderId);
  return <NewNoteEditor openOrders={orders ?? []} initialOrder={initialOrder} />;
}
