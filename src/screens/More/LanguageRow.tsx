import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ChoiceRow';
import { useSettings } from '@/hooks/useSettings';
import { LANGUAGE_SETTINGS } from '@/store/settings';

import { useUpdateSettings } from './useUpdateSettings';

export function LanguageRow() {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <ChoiceRow
      icon="translate"
      title={t('more.language')}
      options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`more.languages.${value}`) }))}
      value={settings.language}
      onChange={(language) => updateSettings({ language })}
    />
  );
}
