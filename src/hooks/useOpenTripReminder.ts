import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getNextReminderTime } from '@/domain/trips/reminderTime';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/preferencesSlice';
import { selectToday } from '@/store/todaySlice';
import { selectOpenTrip } from '@/store/trips/selectors';

import { useServices } from './useServices';
import { useToast } from './useToast';

/** Keeps the scheduled reminder in step with the open trip, however that trip changes. */
export function useOpenTripReminder(): void {
  const { t } = useTranslation();
  const { clock, crashReporter, reminders } = useServices();
  const showToast = useToast();
  const { reminderDays } = useAppSelector(selectPreferences);
  const departureAt = useAppSelector((state) => selectOpenTrip(state)?.departureAt);
  const today = useAppSelector(selectToday);

  // `today` is a dependency so that a delivered reminder is followed by the next one.
  useEffect(() => {
    if (departureAt === undefined || reminderDays === null) {
      reminders.cancel().catch(crashReporter.reportError);
      return;
    }
    reminders
      .schedule({
        remindAt: getNextReminderTime(departureAt, reminderDays, clock.now()),
        title: t('reminder.notificationTitle'),
        body: t('reminder.notificationBody'),
        channelName: t('reminder.title'),
      })
      .catch(() => showToast({ message: t('reminder.failed') }));
  }, [departureAt, reminderDays, today, t, clock, crashReporter, reminders, showToast]);
}
