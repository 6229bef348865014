import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { Row } from '@/components/layout/Row';
import { useSupplierContact } from '@/hooks/suppliers/useSupplierContact';
import type { Supplier } from '@/models/suppliers';

export function SupplierContactButtons({
  name,
  email,
  phone,
}: Pick<Supplier, 'name' | 'email' | 'phone'>) {
  const { t } = useTranslation('suppliers');
  const { startCall, composeEmail } = useSupplierContact();
  return (
    <Row gap="none">
      {phone ? (
        <IconButton
          icon="call"
          color="primary"
          label={t('call', { name })}
          onPress={() => startCall(phone)}
        />
      ) : null}
      {email ? (
        <IconButton
          icon="email"
          color="primary"
          label={t('write', { name })}
          onPress={() => composeEmail(email)}
        />
      ) : null}
    </Row>
  );
}
