import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { en, fr, registerTranslation } from 'react-native-paper-dates';

import { useOnForeground } from '@/hooks/useOnForeground';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { createI18n, selectLanguage } from '@/i18n/createI18n';

registerTranslation('en', en);
registerTranslation('fr', fr);

export function LanguageProvider({ children }: { children: ReactNode }) {
  const { appShell } = useServices();
  const { settings } = useSettings();
  const getPhoneLanguage = () => selectLanguage(appShell.getLanguageCodes());
  const [phoneLanguage, setPhoneLanguage] = useState(getPhoneLanguage);
  const language = settings.language === 'SYSTEM' ? phoneLanguage : settings.language;
  const [i18n] = useState(() => createI18n(language));

  // Android doesn't restart the app when the phone's language changes.
  useOnForeground(() => setPhoneLanguage(getPhoneLanguage()));

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
