import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useToast } from '@/hooks/useToast';

import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { form, submitForm } = useProfileForm();
  const guard = useDiscardGuard(form.dirty);
  const showToast = useToast();

  async function saveAndClose() {
    if (!(await submitForm())) return;
    showToast({ message: t('profile.saved') });
    guard.closeScreen();
  }

  return (
    <Screen
      header={<StackHeader title={t('profile.title')} />}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={form.isSubmitting}
          onPress={() => void saveAndClose()}
        />
      }
    >
      <ProfileFields form={form} />
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
