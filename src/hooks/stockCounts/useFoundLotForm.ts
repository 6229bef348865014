import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { expiryRule, optionalTextRule } from '@/utils/validation';

import { hasLot, type CountRow, type LotIdentity } from './countRows';

const schema = object({ lot: optionalTextRule(100), expiry_date: expiryRule() });

export function useFoundLotForm(rows: CountRow[], onAdd: (lot: LotIdentity) => void) {
  const { t } = useTranslation('stockCounts');
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { lot: '', expiry_date: '' },
  });

  const submit = handleSubmit(({ lot, expiry_date }) => {
    const foundLot = { lot, expiry_date: expiry_date || null };
    if (hasLot(rows, foundLot)) setError('lot', { message: t('errors.duplicate_lot') });
    else onAdd(foundLot);
  });
  return { control, submit };
}
