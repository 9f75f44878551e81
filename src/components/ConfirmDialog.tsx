import { useTranslation } from 'react-i18next';

import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { Button } from './Button';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <AppDialog
      isVisible={isVisible}
      title={title}
      onDismiss={onCancel}
      buttons={
        <>
          <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          <Button
            variant={isDestructive ? 'dangerText' : 'text'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </>
      }
    >
      <AppText variant="bodyLarge" color="onSurfaceVariant">
        {message}
      </AppText>
    </AppDialog>
  );
}
