import { useFieldArray, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/dialogs/toast';
import { translateError } from '@/locales/translateError';
import type { OrderSuggestion } from '@/models/orders';
import {
  useLazyGetOrderSuggestionsQuery,
  useLazyGetProductSuggestionQuery,
} from '@/services/entities/orders';

import { isMarkedLine, MAX_LINE_COUNT, type OrderValues, toLineValues } from './orderValues';

export function useOrderLines({ control, getValues, setValue }: UseFormReturn<OrderValues>) {
  const { t } = useTranslation('orders');
  const { fields: lines, append, remove } = useFieldArray({ control, name: 'lines' });
  const supplierId = useWatch({ control, name: 'supplierId' });
  const [fetchSuggestions, suggestionsQuery] = useLazyGetOrderSuggestionsQuery();
  const [fetchProductSuggestion, productQuery] = useLazyGetProductSuggestionQuery();
  const markedIndexes = lines.flatMap((line, index) =>
    isMarkedLine(line, supplierId) ? [index] : [],
  );

  /** Fills an empty supplier field if `suggestions` prefer only one supplier. */
  function fillSupplier(suggestions: OrderSuggestion[]) {
    const [preferredId, ...otherIds] = new Set(
      suggestions.flatMap((suggestion) => suggestion.preferred_supplier_id ?? []),
    );
    if (preferredId && otherIds.length === 0 && !getValues('supplierId')) {
      setValue('supplierId', preferredId, { shouldDirty: true, shouldValidate: true });
    }
  }

  /** Appends the products that have no line yet, or else shows `nothingNewMessage`. */
  function appendNewLines(suggestions: OrderSuggestion[], nothingNewMessage: string) {
    const productIds = new Set(getValues('lines').map((line) => line.product.product_id));
    const newLines = suggestions
      .filter(({ product_id }) => !productIds.has(product_id))
      .map(toLineValues);
    const freeLineCount = MAX_LINE_COUNT - productIds.size;
    if (newLines.length === 0) return showToast({ message: nothingNewMessage, tone: 'info' });
    if (newLines.length > freeLineCount) {
      showToast({ message: t('errors.order_full', { limit: MAX_LINE_COUNT }), tone: 'info' });
    }
    append(newLines.slice(0, freeLineCount), { shouldFocus: false });
    fillSupplier(suggestions);
  }

  async function suggestLines() {
    const { data: suggestions, error } = await fetchSuggestions();
    if (error || !suggestions) return showToast({ message: translateError(error), tone: 'error' });
    appendNewLines(suggestions, t(suggestions.length ? 'editor.nothingNew' : 'editor.nothingLow'));
  }

  async function addProduct(productId: string) {
    const { data: suggestion, error } = await fetchProductSuggestion(productId);
    if (error || !suggestion) return showToast({ message: translateError(error), tone: 'error' });
    appendNewLines([suggestion], t('editor.alreadyAdded', { name: suggestion.product_name }));
  }

  return {
    lines,
    supplierId,
    removeLine: remove,
    markedLineCount: markedIndexes.length,
    removeMarkedLines: () => remove(markedIndexes),
    suggestLines,
    isSuggesting: suggestionsQuery.isFetching,
    addProduct,
    isAddingProduct: productQuery.isFetching,
  };
}

export type OrderLines = ReturnType<typeof useOrderLines>;
