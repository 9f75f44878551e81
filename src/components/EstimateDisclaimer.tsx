import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';

/** Belongs on every screen that shows a calculated result. */
export function EstimateDisclaimer() {
  const { t } = useTranslation();
  return (
    <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
      {t('common.estimateOnly')}
    </AppText>
  );
}
