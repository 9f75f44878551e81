import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';

/** An email input on the gradient. `error` is a key of the text catalog. */
export function EmailField({ error, ...fieldProps }: Omit<TextFieldProps, 'label'>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.email')}
      error={error && t(error as ParseKeys)}
      icon="email-outline"
      isLabelInline
      isOnGradient
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
