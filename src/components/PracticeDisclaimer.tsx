import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';

export function PracticeDisclaimer() {
  const { t } = useTranslation();
  return (
    <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
      {t('practice.disclaimer')}
    </AppText>
  );
}
