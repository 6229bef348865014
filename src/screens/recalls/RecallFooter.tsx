import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { FormFooter } from '@/components/layout/FormFooter';
import { useRecallLifting } from '@/hooks/recalls/useRecallLifting';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import type { Recall } from '@/models/recalls';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface RecallFooterProps {
  recall: Recall;
  centerId: string;
}

/** Lifts an active recall, or extends it to what it could still cover. */
export function RecallFooter({ recall, centerId }: RecallFooterProps) {
  const { t } = useTranslation('recalls');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const lifting = useRecallLifting({ recallId: recall.id, centerId });
  const [isAsking, setIsAsking] = useState(false);
  const { product_id: productId, product_name: productName, lot } = recall;

  const canExtend = recall.uncovered.some(
    ({ reason }) => reason === 'proposed_match' || reason === 'not_recalled',
  );
  const extendAction = {
    label: t('detail.extend'),
    disabled: !isOnline,
    onPress: () => navigation.navigate('NewRecall', { centerId, productId, productName, lot }),
  };

  return (
    <>
      <FormFooter
        secondary={canExtend ? extendAction : undefined}
        primary={{
          label: t('lifting.action'),
          icon: 'restore',
          variant: 'tinted',
          loading: lifting.isPending,
          onPress: () => setIsAsking(true),
        }}
        disabledReason={isOnline ? null : t('errors.offline')}
      />
      <ConfirmModal
        visible={isAsking}
        title={t('lifting.question', { lot })}
        message={t('lifting.consequence')}
        confirmLabel={t('lifting.confirm')}
        onCancel={() => setIsAsking(false)}
        onConfirm={() => {
          setIsAsking(false);
          void lifting.submit();
        }}
      />
    </>
  );
}
