import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { bindField } from '@/components/bindField';
import { Button } from '@/components/Button';
import { EmailField } from '@/components/EmailField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { credentialsSchema, MIN_PASSWORD_LENGTH } from '@/domain/credentials';
import { spacing } from '@/theme';

import { CreateAccountDialog } from './CreateAccountDialog';
import { Hero } from './Hero';
import { OrDivider } from './OrDivider';
import { PasswordField } from './PasswordField';
import { UnconfirmedDeletionNotice } from './UnconfirmedDeletionNotice';
import { useSignIn } from './useSignIn';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const passwordInput = useRef<TextInput>(null);
  const signIn = useSignIn();
  const { activeMethod, failure, unmatchedCredentials } = signIn;
  const form = useFormik({
    initialValues: { email: '', password: '' },
    validationSchema: credentialsSchema,
    onSubmit(values) {
      Keyboard.dismiss();
      return signIn.signInWithPassword(credentialsSchema.cast(values));
    },
  });

  function submitForm() {
    if (!activeMethod) void form.submitForm();
  }

  return (
    <Screen hasGradient>
      <StatusBar style="light" />
      <Hero />
      <UnconfirmedDeletionNotice />
      <EmailField
        {...bindField(form, 'email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        {...bindField(form, 'password')}
        ref={passwordInput}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {failure && !unmatchedCredentials && (
        <Notice
          tone={failure === 'googleCancelled' ? 'info' : 'error'}
          message={t(`account.failures.${failure}`, { minLength: MIN_PASSWORD_LENGTH })}
        />
      )}
      <View>
        <Button
          variant="gradientFilled"
          label={t('account.welcome.submit')}
          isLoading={activeMethod === 'password'}
          isDisabled={activeMethod === 'google'}
          onPress={submitForm}
        />
        <Button
          variant="gradientText"
          label={t('account.welcome.forgotPassword')}
          onPress={() => navigation.navigate('PasswordReset', { email: form.values.email })}
        />
        {signIn.signInWithGoogle && (
          <View style={styles.google}>
            <OrDivider />
            <Button
              variant="gradientLight"
              icon="google"
              label={t('account.welcome.google')}
              isLoading={activeMethod === 'google'}
              isDisabled={activeMethod === 'password'}
              onPress={signIn.signInWithGoogle}
            />
          </View>
        )}
      </View>
      <View style={styles.disclaimer}>
        <AppText variant="bodySmall" color="onGradient" isCentered>
          {t('account.welcome.disclaimer')}
        </AppText>
      </View>
      {unmatchedCredentials && (
        <CreateAccountDialog
          email={unmatchedCredentials.email}
          onConfirm={() => signIn.createAccount(unmatchedCredentials)}
          onCancel={signIn.declineNewAccount}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  google: { gap: spacing.md },
  disclaimer: { flexGrow: 1, justifyContent: 'flex-end' },
});
