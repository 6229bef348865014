import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/buttons/AppPressable';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { Supplier } from '@/models/suppliers';
import { sizes, spacing } from '@/styles/tokens';
import { joinDetails } from '@/utils/text';

import { SupplierContactButtons } from './SupplierContactButtons';

interface SupplierCardProps {
  supplier: Pick<Supplier, 'name' | 'email' | 'phone'> & Partial<Supplier>;
  onPress?: () => void;
}

export function SupplierCard({ supplier, onPress }: SupplierCardProps) {
  const { t } = useTranslation('suppliers');
  const { name, email, phone, tax_id: taxId } = supplier;
  const details = joinDetails(phone, taxId && t('taxIdValue', { taxId }));
  const text = (
    <Stack gap="xs" fill justify="center">
      <AppText variant="bodyStrong">{name}</AppText>
      <AppText variant="caption" color="secondary">
        {email || t('noEmail')}
      </AppText>
      {details ? (
        <AppText variant="caption" color="secondary">
          {details}
        </AppText>
      ) : null}
    </Stack>
  );
  return (
    <Card style={styles.card}>
      {onPress ? (
        <AppPressable aria-label={t('editNamed', { name })} onPress={onPress} style={styles.button}>
          {text}
        </AppPressable>
      ) : (
        text
      )}
      <SupplierContactButtons name={name} email={email} phone={phone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  button: { flex: 1, flexDirection: 'row', minHeight: sizes.touchTarget },
});
