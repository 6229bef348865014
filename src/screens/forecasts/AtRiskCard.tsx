import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { useToday } from '@/components/ComponentContext';
import { ListRow } from '@/components/data/ListRow';
import { RowGroup } from '@/components/data/RowGroup';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { useRole } from '@/hooks/session/useRole';
import { toSuggestedValues } from '@/hooks/transfers/transferValues';
import type { AtRiskLot } from '@/models/forecasts';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { sizes } from '@/styles/tokens';
import { formatExpiryDate } from '@/utils/dates';
import { formatLot, joinDetails } from '@/utils/text';
import { formatQuantityWithUnit } from '@/utils/units';

export function getAtRiskKey({ product_id, lot, expiry_date }: AtRiskLot): string {
  return `${product_id}/${lot}/${expiry_date}`;
}

export function AtRiskCard({ lot }: { lot: AtRiskLot }) {
  const { t } = useTranslation('forecasts');
  const navigation = useAppNavigation();
  const { canManage } = useRole();
  const suggestion = lot.suggested_transfer;

  const risk = t('atRisk.quantity', {
    atRisk: lot.at_risk_quantity,
    total: formatQuantityWithUnit(lot.quantity, lot.unit),
  });
  const expiry = joinDetails(formatLot(lot.lot), formatExpiryDate(lot.expiry_date, useToday()));

  return (
    <RowGroup>
      <ListRow
        icon="hourglass-bottom"
        tone="warning"
        title={lot.product_name}
        subtitle={`${risk}\n${expiry}`}
        onPress={() => navigation.navigate('ProductDetail', { productId: lot.product_id })}
      />
      {suggestion && (
        <Row style={styles.suggestion}>
          <AppText variant="caption" color="secondary" fill>
            {t('atRisk.suggestion', {
              center: suggestion.destination_center_name,
              quantity: formatQuantityWithUnit(suggestion.quantity, lot.unit),
            })}
          </AppText>
          {canManage && (
            <AppButton
              variant="text"
              icon="swap-horiz"
              label={t('atRisk.transfer')}
              accessibilityLabel={t('atRisk.transferProduct', { name: lot.product_name })}
              onPress={() => navigation.navigate('NewTransfer', toSuggestedValues(lot, suggestion))}
            />
          )}
        </Row>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  suggestion: { minHeight: sizes.touchTarget },
});
