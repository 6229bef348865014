import { useTranslation } from 'react-i18next';

import { useRecallLifting } from '@/hooks/recalls/useRecallLifting';
import type { Recall } from '@/models/recalls';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ConfirmingFooter } from '@/screens/documents/ConfirmingFooter';

interface RecallFooterProps {
  recall: Recall;
  centerId: string;
}

/** Lifts an active recall, or extends it to what it could still cover. */
export function RecallFooter({ recall, centerId }: RecallFooterProps) {
  const { t } = useTranslation('recalls');
  const navigation = useAppNavigation();
  const lifting = useRecallLifting({ recallId: recall.id, centerId });
  const { product_id: productId, product_name: productName, lot } = recall;

  const canExtend = recall.uncovered.some(
    ({ reason }) => reason === 'proposed_match' || reason === 'not_recalled',
  );
  const extendAction = {
    label: t('detail.extend'),
    onPress: () => navigation.navigate('NewRecall', { centerId, productId, productName, lot }),
  };

  return (
    <ConfirmingFooter
      secondary={canExtend ? extendAction : undefined}
      primary={{
        label: t('lifting.action'),
        icon: 'restore',
        variant: 'tinted',
        loading: lifting.isPending,
        onPress: lifting.submit,
      }}
      question={{
        title: t('lifting.question', { lot }),
        message: t('lifting.consequence'),
        confirmLabel: t('lifting.confirm'),
      }}
    />
  );
}
