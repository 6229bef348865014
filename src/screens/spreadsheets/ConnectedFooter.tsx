import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/layout/FormFooter';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';

/** A footer whose primary action needs the server. */
export function ConnectedFooter({ disabledReason, ...props }: ComponentProps<typeof FormFooter>) {
  const { t } = useTranslation('spreadsheets');
  const offlineReason = useOfflineReason(t('offline'));
  return <FormFooter {...props} disabledReason={offlineReason ?? disabledReason} />;
}
