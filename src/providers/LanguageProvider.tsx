import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { en, registerTranslation } from 'react-native-paper-dates';

import { createI18n } from '@/i18n/createI18n';

registerTranslation('en', en);

export function LanguageProvider({ children }: { children: ReactNode }) {
  const [i18n] = useState(createI18n);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
