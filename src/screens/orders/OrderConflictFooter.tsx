import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/layout/FormFooter';
import { Notice } from '@/components/ui/Notice';

interface OrderConflictFooterProps {
  loadNewVersion: () => void;
  keepLocalVersion: () => void;
}

/** Replaces the editor's actions until the user has chosen between two versions of the draft. */
export function OrderConflictFooter({
  loadNewVersion,
  keepLocalVersion,
}: OrderConflictFooterProps) {
  const { t } = useTranslation('orders');
  return (
    <>
      <Notice tone="warning" message={t('conflict.message')} />
      <FormFooter
        secondary={{ label: t('conflict.keepLocalVersion'), onPress: keepLocalVersion }}
        primary={{ label: t('conflict.loadNewVersion'), onPress: loadNewVersion }}
      />
    </>
  );
}
