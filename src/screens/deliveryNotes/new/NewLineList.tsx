import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/buttons/AppButton';
import { Row } from '@/components/layout/Row';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { AppText } from '@/components/ui/AppText';
import type { NewNoteLines } from '@/hooks/deliveryNotes/useNewNoteLines';
import { ProductSearchSheet } from '@/screens/products/ProductSearchSheet';

import { NewLineCard } from './NewLineCard';
import { NewLineScanner } from './NewLineScanner';

export function NewLineList({ noteLines }: { noteLines: NewNoteLines }) {
  const { t } = useTranslation('deliveryNotes');
  const [picker, setPicker] = useState<'scanner' | 'search' | null>(null);
  const { lines, missingOrderLineCount } = noteLines;

  return (
    <>
      <SectionHeading title={t('form.products')} detail={t('lineCount', { count: lines.length })} />
      {lines.length === 0 && (
        <AppText variant="small" color="secondary">
          {t('form.noLines')}
        </AppText>
      )}
      {lines.map((line, index) => (
        <NewLineCard
          key={line.id}
          line={line}
          index={index}
          onRemove={() => noteLines.removeLine(index)}
        />
      ))}
      {missingOrderLineCount > 0 && (
        <AppButton
          variant="tinted"
          icon="playlist-add"
          label={t('form.addOrderLines', { count: missingOrderLineCount })}
          onPress={noteLines.addOrderLines}
        />
      )}
      <Row gap="md" align="stretch">
        <AppButton
          variant="dashed"
          icon="qr-code-scanner"
          label={t('form.scan')}
          style={styles.button}
          onPress={() => setPicker('scanner')}
        />
        <AppButton
          variant="dashed"
          icon="search"
          label={t('form.search')}
          style={styles.button}
          onPress={() => setPicker('search')}
        />
      </Row>
      {picker === 'scanner' && (
        <NewLineScanner noteLines={noteLines} onClose={() => setPicker(null)} />
      )}
      <ProductSearchSheet
        visible={picker === 'search'}
        onSelect={(product) => {
          setPicker(null);
          noteLines.addProduct(product);
        }}
        onClose={() => setPicker(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
