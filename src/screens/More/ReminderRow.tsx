import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ChoiceRow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { savePreferences, selectPreferences } from '@/store/preferencesSlice';

const DAY_OPTIONS = [1, 2, 3, 5, 7, 14, 30];

export function ReminderRow() {
  const { t } = useTranslation();
  const { crashReporter, links, reminders } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { reminderDays } = useAppSelector(selectPreferences);
  const [hasPermission, setHasPermission] = useState(true);
  const [isDenialVisible, setIsDenialVisible] = useState(false);

  const checkPermission = useCallback(
    () => void reminders.hasPermission().then(setHasPermission, crashReporter.reportError),
    [crashReporter, reminders],
  );
  useEffect(checkPermission, [checkPermission]);
  // The permission can be withdrawn in the phone's settings while the reminder is on.
  useOnForeground(checkPermission);

  async function changeReminder(days: number | null) {
    if (days !== null) {
      const isGranted = await reminders.requestPermission(t('reminder.title'));
      setHasPermission(isGranted);
      setIsDenialVisible(!isGranted);
      if (!isGranted) return;
    }
    const isStored = await dispatch(savePreferences({ reminderDays: days }));
    if (!isStored) showToast({ message: t('storage.writeFailed') });
  }

  return (
    <>
      <ChoiceRow<number | null>
        icon="bell-outline"
        title={t('reminder.title')}
        description={t('reminder.description')}
        options={[
          { value: null, label: t('reminder.off') },
          ...DAY_OPTIONS.map((count) => ({
            value: count,
            label: t('reminder.afterDays', { count }),
          })),
        ]}
        value={reminderDays}
        onChange={(days) =>
          void changeReminder(days).catch(() => showToast({ message: t('reminder.failed') }))
        }
      />
      {reminderDays !== null && !hasPermission && (
        <ListRow
          isSecondary
          icon="bell-off-outline"
          color="error"
          title={t('reminder.blocked')}
          onPress={() => setIsDenialVisible(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isDenialVisible}
        title={t('reminder.blocked')}
        message={t('reminder.deniedMessage')}
        confirmLabel={t('reminder.openSettings')}
        onConfirm={() => {
          setIsDenialVisible(false);
          links.openSettings().catch(crashReporter.reportError);
        }}
        onCancel={() => setIsDenialVisible(false)}
      />
    </>
  );
}
