import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { StockLevelBar } from '@/components/data/StockLevelBar';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { QuantityText } from '@/components/ui/QuantityText';
import type { Product } from '@/models/products';

import { formatExpiredNote, formatLevels } from './productTexts';
import { StockStatusPills } from './StockStatusPills';

interface StockRowProps {
  product: Product;
  onPress: (productId: string) => void;
}

export const StockRow = memo(function StockRow({ product, onPress }: StockRowProps) {
  return (
    <Card gap="xs" style={styles.card} onPress={() => onPress(product.id)}>
      <Row gap="md" align="baseline">
        <AppText variant="bodyStrong" fill numberOfLines={3}>
          {product.name}
        </AppText>
        <QuantityText
          quantity={product.total_quantity}
          unit={product.unit}
          note={formatExpiredNote(product)}
          color={product.is_below_min ? 'danger' : 'text'}
          align="right"
          style={styles.quantity}
        />
      </Row>
      <StockLevelBar product={product} />
      <Row gap="xs" wrap>
        <AppText variant="caption" color="secondary">
          {formatLevels(product)}
        </AppText>
        <StockStatusPills product={product} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  quantity: { maxWidth: '45%' },
});
