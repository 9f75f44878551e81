import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { bindField } from '@/components/bindField';
import { Button } from '@/components/Button';
import { EmailField } from '@/components/EmailField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { passwordResetSchema } from '@/domain/credentials';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/navigation/types';
import type { AuthResult } from '@/services/authResult';

import { ResetMessage } from './ResetMessage';

export function PasswordResetScreen({ route, navigation }: RootScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const { auth, crashReporter } = useServices();
  const [result, setResult] = useState<AuthResult | 'unexpected' | null>(null);
  const [submittedEmail, setSubmittedEmail] = useState('');
  const form = useFormik({
    initialValues: { email: route.params.email },
    validationSchema: passwordResetSchema,
    async onSubmit(values) {
      const { email } = passwordResetSchema.cast(values);
      setSubmittedEmail(email);
      setResult(null);
      try {
        setResult(await auth.sendPasswordReset(email));
      } catch (error) {
        crashReporter.reportError(error);
        setResult('unexpected');
      }
    },
  });
  useAnnouncement(result === 'success' ? t('account.reset.sentTitle') : undefined);

  function submitForm() {
    if (!form.isSubmitting) void form.submitForm();
  }

  return (
    <Screen
      hasGradient
      header={<StackHeader title={t('account.reset.title')} color="onGradient" />}
    >
      {result === 'success' ? (
        <>
          <ResetMessage
            icon="email-check-outline"
            title={t('account.reset.sentTitle')}
            message={t('account.reset.sentMessage', { email: submittedEmail })}
          />
          <Button
            variant="gradientFilled"
            label={t('account.reset.backToSignIn')}
            onPress={() => navigation.goBack()}
          />
          <Button
            variant="gradientText"
            label={t('account.reset.changeAddress')}
            onPress={() => setResult(null)}
          />
        </>
      ) : (
        <>
          <ResetMessage
            icon="lock-reset"
            title={t('account.reset.formTitle')}
            message={t('account.reset.message')}
          />
          <EmailField
            {...bindField(form, 'email')}
            returnKeyType="send"
            onSubmitEditing={submitForm}
          />
          {result && <Notice tone="error" message={t(`account.failures.${result}`)} />}
          <Button
            variant="gradientFilled"
            label={t('account.reset.submit')}
            isLoading={form.isSubmitting}
            onPress={submitForm}
          />
        </>
      )}
    </Screen>
  );
}
