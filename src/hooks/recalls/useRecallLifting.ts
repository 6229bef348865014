import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import type { Recall } from '@/models/recalls';
import { type RecallAddress, useLiftRecallMutation } from '@/services/entities/recalls';

export function useRecallLifting(address: RecallAddress) {
  const { t } = useTranslation('recalls');
  const [liftRecall] = useLiftRecallMutation();

  return useWrite<void, Recall>({
    send: (_input, idempotencyKey) => liftRecall({ ...address, idempotencyKey }).unwrap(),
    onSuccess: ({ lot }) => showToast({ message: t('lifting.done', { lot }) }),
  });
}
