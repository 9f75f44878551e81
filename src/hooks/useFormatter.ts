import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '@/i18n/formatter';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  return useMemo(() => createFormatter(t), [t]);
}
