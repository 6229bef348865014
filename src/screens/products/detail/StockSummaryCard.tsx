import { StockLevelBar } from '@/components/data/StockLevelBar';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { QuantityText } from '@/components/ui/QuantityText';
import type { Product } from '@/models/products';
import { StockDurationText } from '@/screens/forecasts/StockDurationText';

import { formatExpiredNote, formatLevels } from '../productTexts';
import { StockStatusPills } from '../StockStatusPills';

export function StockSummaryCard({ product }: { product: Product }) {
  return (
    <Card>
      <Row wrap>
        <QuantityText
          variant="display"
          quantity={product.total_quantity}
          unit={product.unit}
          note={formatExpiredNote(product)}
          color={product.is_below_min ? 'danger' : 'text'}
        />
        <StockStatusPills product={product} showsExpiring={false} />
      </Row>
      <StockLevelBar product={product} />
      <Row wrap justify="space-between">
        <AppText variant="caption" color="secondary">
          {formatLevels(product)}
        </AppText>
        <StockDurationText productId={product.id} />
      </Row>
    </Card>
  );
}
