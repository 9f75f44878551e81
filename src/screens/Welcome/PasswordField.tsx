import type { ParseKeys } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { TextField, type TextFieldProps } from '@/components/TextField';

/** A password input on the gradient. `error` is a key of the text catalog. */
export function PasswordField({ error, ...fieldProps }: Omit<TextFieldProps, 'label'>) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      label={t('account.password')}
      error={error && t(error as ParseKeys)}
      icon="lock-outline"
      isLabelInline
      isOnGradient
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'account.welcome.hidePassword' : 'account.welcome.showPassword')}
          color="gradientButton"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
