import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useOpenFormRegistration } from '@/components/dialogs/openForms';
import { hideToast } from '@/components/dialogs/toast';
import { UnsavedChangesModal } from '@/components/dialogs/UnsavedChangesModal';

/** Asks before a screen with unsaved changes is closed, by Android's back button too. */
export function useUnsavedChangesGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);
  useOpenFormRegistration(hasChanges);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    /** Call after a successful save or delete, before navigating away. */
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
    /** Render this anywhere in the screen. */
    modal: blockedAction && (
      <UnsavedChangesModal
        onStay={() => setBlockedAction(null)}
        onLeave={() => {
          setBlockedAction(null);
          // A successful Retry of the closed form would navigate away from another screen.
          hideToast();
          navigation.dispatch(blockedAction);
        }}
      />
    ),
  };
}
