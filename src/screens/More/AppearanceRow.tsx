import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ChoiceRow';
import { useSettings } from '@/hooks/useSettings';
import { APPEARANCES } from '@/store/settings';

import { useUpdateSettings } from './useUpdateSettings';

export function AppearanceRow() {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <ChoiceRow
      icon="theme-light-dark"
      title={t('more.appearance')}
      options={APPEARANCES.map((value) => ({ value, label: t(`more.appearances.${value}`) }))}
      value={settings.appearance}
      onChange={(appearance) => updateSettings({ appearance })}
    />
  );
}
