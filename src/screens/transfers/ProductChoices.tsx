import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/data/ListRow';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import {
  getMatchedProduct,
  type ReceivingProduct,
  type TransferReceipt,
} from '@/hooks/transfers/useTransferReceipt';
import type { TransferLine } from '@/models/transfers';
import { ProductSearchSheet } from '@/screens/products/ProductSearchSheet';
import { spacing } from '@/styles/tokens';
import { joinDetails } from '@/utils/text';
import { formatUnit } from '@/utils/units';

interface ProductChoicesProps {
  line: TransferLine;
  receipt: TransferReceipt;
}

function describeProduct({ sku, unit }: ReceivingProduct): string {
  return joinDetails(sku, formatUnit(unit));
}

/** Shows which of the receiver's products `line` goes into, and asks unless the match is exact. */
export function ProductChoices({ line, receipt }: ProductChoicesProps) {
  const { t } = useTranslation('transfers');
  const [isSearching, setIsSearching] = useState(false);
  const matchedProduct = getMatchedProduct(line);
  const choice = receipt.getChoice(line);
  const chosenProduct = choice === 'create' ? null : choice;
  const otherProduct = chosenProduct?.id === matchedProduct?.id ? null : chosenProduct;

  if (line.match?.kind === 'exact' && chosenProduct) {
    const title = t('receipt.goesInto', { name: chosenProduct.name });
    return (
      <ListRow
        icon="check"
        tone="success"
        title={title}
        subtitle={describeProduct(chosenProduct)}
      />
    );
  }
  return (
    <Stack gap="none" role="radiogroup" style={styles.choices}>
      <AppText variant="captionStrong" color={choice ? 'secondary' : 'warning'}>
        {t(matchedProduct ? 'receipt.proposedQuestion' : 'receipt.unmatchedQuestion')}
      </AppText>
      {matchedProduct && (
        <ChoiceRow
          label={matchedProduct.name}
          description={describeProduct(matchedProduct)}
          checked={chosenProduct?.id === matchedProduct.id}
          onPress={() => receipt.setChoice(line, matchedProduct)}
        />
      )}
      <ChoiceRow
        label={t('receipt.createProduct')}
        checked={choice === 'create'}
        onPress={() => receipt.setChoice(line, 'create')}
      />
      <ChoiceRow
        label={otherProduct?.name ?? t('receipt.chooseProduct')}
        description={otherProduct ? describeProduct(otherProduct) : undefined}
        checked={otherProduct !== null}
        onPress={() => setIsSearching(true)}
      />
      {isSearching && (
        <ProductSearchSheet
          onClose={() => setIsSearching(false)}
          onSelect={(product) => {
            setIsSearching(false);
            receipt.setChoice(line, product);
          }}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  choices: { paddingTop: spacing.md },
});
