import { yupResolver } from '@hookform/resolvers/yup';
import { skipToken } from '@reduxjs/toolkit/query';
import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { type FieldErrors, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { useWrite } from '@/hooks/core/useWrite';
import type { OrderDetail } from '@/models/orders';
import {
  useCreateOrderMutation,
  useGetOrderQuery,
  useUpdateOrderMutation,
} from '@/services/entities/orders';

import { orderSchema, type OrderValues, toOrderBody, toOrderValues } from './orderValues';

/** The step that follows a successful save. */
export type SaveIntent = 'close' | 'send';

interface SaveRequest {
  values: OrderValues;
  intent: SaveIntent;
  /** The serialized fields as they were typed, to detect edits made before the response. */
  snapshot: string;
}

/** Edits the draft `initialOrder`, or creates one if it is undefined. */
export function useOrderForm(
  initialOrder: OrderDetail | undefined,
  onSaved: (order: OrderDetail, intent: SaveIntent) => void,
) {
  const { t } = useTranslation(['orders', 'documents']);
  const [createOrder] = useCreateOrderMutation();
  const [updateOrder] = useUpdateOrderMutation();
  const form = useForm<OrderValues>({
    resolver: yupResolver(orderSchema),
    defaultValues: toOrderValues(initialOrder),
  });
  const [lastIntent, setLastIntent] = useState<SaveIntent>('close');
  const { control, reset } = form;
  const { isDirty } = form.formState;
  const [orderId, updatedAt] = useWatch({ control, name: ['orderId', 'updatedAt'] });
  const { data: order } = useGetOrderQuery(orderId || skipToken);

  const write = useWrite<SaveRequest, OrderDetail>({
    send({ values }, idempotencyKey) {
      const body = toOrderBody(values);
      return values.orderId
        ? updateOrder({
            orderId: values.orderId,
            body: { ...body, expected_updated_at: values.updatedAt },
          }).unwrap()
        : createOrder({ body, idempotencyKey }).unwrap();
    },
    onSuccess(saved, { intent, snapshot }) {
      if (takeSnapshot() !== snapshot) return keepLaterEdits(saved);
      reset(toOrderValues(saved));
      onSaved(saved, intent);
    },
    // The order is fetched again, and `conflict` then offers both versions.
    onError: ({ code }) => code === 'order_changed',
  });

  const newerOrder =
    order && !write.isPending && dayjs(order.updated_at).isAfter(updatedAt) ? order : null;
  useEffect(() => {
    if (newerOrder && !isDirty) reset(toOrderValues(newerOrder));
  }, [newerOrder, isDirty, reset]);

  function takeSnapshot(): string {
    return JSON.stringify(toOrderBody(form.getValues()));
  }

  /** Makes `saved` the version that the form edits, and leaves the fields as they are. */
  function keepLaterEdits(saved: OrderDetail) {
    const savedValues = toOrderValues(saved);
    const { supplierId, lines } = form.getValues();
    reset(savedValues);
    reset({ ...savedValues, supplierId, lines }, { keepDefaultValues: true });
    showToast({ message: t('editor.hasLaterEdits', { number: saved.number }), tone: 'info' });
  }

  /** The invalid field may be scrolled out of view. */
  function reportFirstError(errors: FieldErrors<OrderValues>) {
    const line = form.getValues('lines').find((_line, index) => errors.lines?.[index]);
    const lineMessage = t('documents:invalidQuantity', { name: line?.product.product_name });
    showToast({ message: errors.supplierId?.message ?? lineMessage, tone: 'error' });
  }

  function save(intent: SaveIntent) {
    if (order && !isDirty) return onSaved(order, intent);
    setLastIntent(intent);
    return form.handleSubmit(
      (values) => write.submit({ values, intent, snapshot: takeSnapshot() }),
      reportFirstError,
    )();
  }

  return {
    form,
    /** The server's version, once there is one. */
    order,
    isDirty,
    save,
    savingIntent: write.isPending ? lastIntent : null,
    /** Set while someone else's newer edit and the form's unsaved changes compete. */
    conflict:
      newerOrder && isDirty
        ? {
            loadNewVersion: () => reset(toOrderValues(newerOrder)),
            keepLocalVersion: () => form.setValue('updatedAt', newerOrder.updated_at),
          }
        : null,
  };
}
