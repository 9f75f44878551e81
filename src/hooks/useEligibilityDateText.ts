import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/dates';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/todaySlice';

import { useFormatter } from './useFormatter';

/** Returns a formatter for a projected date, which is null if it is more than six years away. */
export function useEligibilityDateText(): (date: LocalDate | null) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useAppSelector(selectToday);

  return (date) => {
    if (date === null) return t('home.notReachable');
    return date === today ? t('home.today') : formatDate(date);
  };
}
