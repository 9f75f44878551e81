import type { Reminder, Reminders } from '@/services/reminders';

export interface FakeReminders extends Reminders {
  isPermissionGranted: boolean;
  permissionRequestCount: number;
  scheduledReminder: Reminder | null;
}

export function createFakeReminders(): FakeReminders {
  const reminders: FakeReminders = {
    isPermissionGranted: true,
    permissionRequestCount: 0,
    scheduledReminder: null,
    hasPermission: async () => reminders.isPermissionGranted,
    async requestPermission() {
      reminders.permissionRequestCount += 1;
      return reminders.isPermissionGranted;
    },
    async schedule(reminder) {
      reminders.scheduledReminder = reminder;
    },
    async cancel() {
      reminders.scheduledReminder = null;
    },
  };
  return reminders;
}
