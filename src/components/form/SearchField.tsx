import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { Row } from '@/components/layout/Row';
import { AppIcon } from '@/components/ui/AppIcon';
import { createStyles } from '@/styles/theme';
import { radii, spacing } from '@/styles/tokens';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';

interface SearchFieldProps extends AppTextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

export function SearchField(inputProps: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.field}>
      <AppIcon name="search" size={22} color="secondary" />
      <AppTextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          color="secondary"
          label={t('lists.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { paddingLeft: spacing.md, borderRadius: radii.sm, backgroundColor: colors.surfaceMuted },
  input: { flex: 1 },
}));
