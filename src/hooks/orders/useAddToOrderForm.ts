import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import type { OrderDetail, OrderSuggestion, ProductAddition } from '@/models/orders';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAddProductToOrderMutation } from '@/services/entities/orders';
import { quantityRule } from '@/utils/validation';

const additionSchema = object({
  quantity: quantityRule(),
  supplier_id: string().required(() => t('suppliers:select.required')),
});

export function useAddToOrderForm(
  productId: string,
  suggestion: OrderSuggestion | undefined,
  onAdded: () => void,
) {
  const navigation = useAppNavigation();
  const [addProductToOrder] = useAddProductToOrderMutation();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(additionSchema),
    values: {
      quantity: suggestion?.quantity ?? '',
      supplier_id: suggestion?.preferred_supplier_id ?? '',
    },
    resetOptions: { keepDirtyValues: true },
  });

  const write = useWrite<ProductAddition, OrderDetail>({
    send: (body, idempotencyKey) => addProductToOrder({ body, idempotencyKey }).unwrap(),
    onSuccess({ id, number }) {
      onAdded();
      showToast({
        message: t('orders:addToOrder.done', { number }),
        action: {
          label: t('orders:addToOrder.open'),
          onPress: () => navigation.navigate('OrderEditor', { orderId: id }),
        },
      });
    },
  });

  return {
    control,
    submit: handleSubmit((values) => write.submit({ product_id: productId, ...values })),
    isSubmitting: write.isPending,
  };
}
