import { type ComponentProps, useState } from 'react';

import { ConfirmModal } from '@/components/dialogs/ConfirmModal';
import { FormFooter } from '@/components/layout/FormFooter';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';

interface ConfirmingFooterProps extends ComponentProps<typeof FormFooter> {
  question: Omit<ComponentProps<typeof ConfirmModal>, 'onConfirm' | 'onCancel'>;
}

/** A footer whose primary action changes stock, and runs once the user confirms `question`. */
export function ConfirmingFooter({
  primary,
  secondary,
  disabledReason,
  question,
}: ConfirmingFooterProps) {
  const offlineReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <FormFooter
        primary={{ ...primary, onPress: () => setIsConfirming(true) }}
        secondary={secondary && { ...secondary, disabled: offlineReason !== null }}
        disabledReason={offlineReason ?? disabledReason}
      />
      <ConfirmModal
        {...question}
        visible={isConfirming}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          primary.onPress();
        }}
      />
    </>
  );
}
