import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';

import { ActionSheet, type MenuActions } from './ActionSheet';

interface ActionMenuProps {
  actions: MenuActions;
  title?: string;
}

/** The overflow button of a header. Renders nothing without actions. */
export function ActionMenu({ actions, title }: ActionMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton icon="more-vert" label={t('actions.more')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={title ?? t('actions.more')}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
