import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/layout/FormFooter';
import { Stack } from '@/components/layout/Stack';
import { Notice } from '@/components/ui/Notice';
import { useOfflineReason } from '@/hooks/core/useOfflineReason';
import type { NoteVerification } from '@/hooks/deliveryNotes/useNoteVerification';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function StaffFooter({
  verification: { note, checkedCount, scanner },
}: {
  verification: NoteVerification;
}) {
  const { t } = useTranslation('deliveryNotes');
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();

  if (checkedCount > 0 && checkedCount === note.line_count) {
    return (
      <Stack gap="sm">
        <Notice tone="success" message={t('confirm.awaitingManager')} />
        <FormFooter primary={{ label: t('actions.done'), onPress: () => navigation.goBack() }} />
      </Stack>
    );
  }
  return (
    <FormFooter
      primary={{ label: t('scanner.next'), icon: 'qr-code-scanner', onPress: scanner.open }}
      disabledReason={offlineReason}
    />
  );
}
