import { useTranslation } from 'react-i18next';

import type { DiscardGuard } from '@/hooks/useDiscardGuard';

import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({ guard }: { guard: DiscardGuard }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={guard.isPromptVisible}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={guard.discardChanges}
      onCancel={guard.keepEditing}
    />
  );
}
