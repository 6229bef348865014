import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/layout/FormFooter';
import { useIsOnline } from '@/hooks/session/useIsOnline';

/** A footer whose primary action needs the server. */
export function ConnectedFooter({ disabledReason, ...props }: ComponentProps<typeof FormFooter>) {
  const { t } = useTranslation('spreadsheets');
  const isOnline = useIsOnline();
  return <FormFooter {...props} disabledReason={isOnline ? disabledReason : t('offline')} />;
}
