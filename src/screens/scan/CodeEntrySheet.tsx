import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { LabeledInput } from '@/components/form/LabeledInput';
import { FormFooter } from '@/components/layout/FormFooter';

const MAX_CODE_LENGTH = 500;

interface CodeEntrySheetProps {
  onSubmit: (code: string) => void;
  onClose: () => void;
}

export function CodeEntrySheet({ onSubmit, onClose }: CodeEntrySheetProps) {
  const { t } = useTranslation('scan');
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  // The code is not trimmed: the check character of an HIBC code can be a space.
  const submit = () => (code.trim() ? onSubmit(code) : setError(t('validation.required')));

  return (
    <BottomSheet
      title={t('camera.typeCode')}
      onClose={onClose}
      footer={<FormFooter primary={{ label: t('codeEntry.submit'), onPress: submit }} />}
    >
      <LabeledInput
        autoFocus
        label={t('codeEntry.label')}
        hint={t('codeEntry.hint')}
        error={code.trim() ? undefined : error}
        value={code}
        maxLength={MAX_CODE_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={setCode}
        onSubmitEditing={submit}
      />
    </BottomSheet>
  );
}
