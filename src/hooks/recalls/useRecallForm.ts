import { useState } from 'react';

import { useWrite } from '@/hooks/core/useWrite';
import type { Recall, RecallRequest } from '@/models/recalls';
import { useCreateRecallMutation, usePreviewRecallQuery } from '@/services/entities/recalls';

interface RecalledLot {
  centerId: string;
  productId: string;
  lot: string;
}

export function useRecallForm(
  { centerId, productId, lot }: RecalledLot,
  onRecalled: (recall: Recall) => void,
) {
  const [createRecall] = useCreateRecallMutation();
  const preview = usePreviewRecallQuery({ centerId, body: { product_id: productId, lot } });
  const [comment, setComment] = useState('');
  const [additionalIds, setAdditionalIds] = useState<string[]>([]);

  const write = useWrite({
    send: (body: RecallRequest, idempotencyKey) =>
      createRecall({ centerId, body, idempotencyKey }).unwrap(),
    onSuccess: onRecalled,
  });

  function toggleProduct(id: string) {
    setAdditionalIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  const hasNewTarget = preview.data?.covered.some((target) => !target.is_recalled);
  return {
    preview,
    comment,
    setComment,
    additionalIds,
    toggleProduct,
    isDirty: comment !== '' || additionalIds.length > 0,
    hasTargets: hasNewTarget || additionalIds.length > 0,
    submit: () =>
      write.submit({ product_id: productId, lot, comment, additional_product_ids: additionalIds }),
    isPending: write.isPending,
  };
}
