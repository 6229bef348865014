import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { ControlledInput } from '@/components/form/ControlledInput';
import { useDisplayNameForm } from '@/hooks/settings/useProfileForms';

import { SaveFooter } from './SaveFooter';

export function DisplayNameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('settings');
  const { control, submit, isPending } = useDisplayNameForm(onClose);

  return (
    <BottomSheet
      title={t('name.edit')}
      onClose={onClose}
      footer={<SaveFooter isPending={isPending} onSave={submit} onCancel={onClose} />}
    >
      <ControlledInput
        control={control}
        name="display_name"
        label={t('name.label')}
        hint={t('name.hint')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => submit()}
      />
    </BottomSheet>
  );
}
