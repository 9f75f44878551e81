import { useTranslation } from 'react-i18next';

import { AppDialog } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';

interface CreateAccountDialogProps {
  email: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function CreateAccountDialog({ email, onConfirm, onCancel }: CreateAccountDialogProps) {
  const { t } = useTranslation();
  return (
    <AppDialog
      isVisible
      title={t('account.create.title')}
      onDismiss={onCancel}
      buttons={
        <>
          <Button variant="text" label={t('account.create.cancel')} onPress={onCancel} />
          <Button variant="text" label={t('account.create.confirm')} onPress={onConfirm} />
        </>
      }
    >
      <AppText variant="bodyLarge" color="onSurfaceVariant">
        {t('account.create.message')}
      </AppText>
      <AppText variant="titleMedium">{email}</AppText>
      <AppText color="onSurfaceVariant">{t('account.create.returningUser')}</AppText>
    </AppDialog>
  );
}
