import { useTranslation } from 'react-i18next';

import { useSettings } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import type { Settings } from '@/store/settings';

/** Returns a function that applies `changes` and tells the user if they could not be stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const { updateSettings } = useSettings();
  const showToast = useToast();

  return (changes) => {
    updateSettings(changes).catch(() => showToast({ message: t('more.settingNotSaved') }));
  };
}
