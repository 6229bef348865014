import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useDevice } from '@/services/dependencies';

/** Opens the phone or mail app. */
export function useSupplierContact() {
  const { t } = useTranslation('suppliers');
  const { system } = useDevice();

  function openContactUrl(url: string, address: string) {
    system.openUrl(url).catch(() => showToast({ message: t('noApp', { address }), tone: 'error' }));
  }

  return {
    startCall(phone: string) {
      // Letters start an extension or a remark, whose digits are not part of the number.
      const number = /\+?[\d(][\d\s().\-/]*/.exec(phone)?.[0].replace(/[^\d+]/g, '') ?? '';
      openContactUrl(`tel:${number}`, phone);
    },
    composeEmail(email: string) {
      openContactUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`, email);
    },
  };
}
