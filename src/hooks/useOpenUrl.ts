import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { useToast } from './useToast';

export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();

  return (url) => {
    links.openUrl(url).catch(() => showToast({ message: t('common.linkFailed') }));
  };
}
