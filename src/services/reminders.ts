import * as Notifications from 'expo-notifications';

export interface Reminder {
  remindAt: Date;
  title: string;
  body: string;
  /** Shown in Android's notification settings. */
  channelName: string;
}

/** The app has one local reminder at most. */
export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Replaces the scheduled reminder. */
  schedule(reminder: Reminder): Promise<void>;
  /** Also removes a reminder that was already delivered. */
  cancel(): Promise<void>;
}

const REMINDER_ID = 'open-trip';

let lastOperation: Promise<unknown> = Promise.resolve();

/** Keeps a slow `schedule` from completing after the `cancel` that followed it. */
function runInOrder(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

/** Does nothing on iOS. Android 13 shows the permission prompt only once a channel exists. */
function createChannel(name: string) {
  return Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const deviceReminders: Reminders = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission(channelName) {
    await createChannel(channelName);
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  schedule: ({ remindAt, title, body, channelName }) =>
    runInOrder(async () => {
      // Without a handler, a reminder that is due while the app is open is discarded.
      Notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: false,
          shouldSetBadge: false,
        }),
      });
      await createChannel(channelName);
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: remindAt,
          channelId: REMINDER_ID,
        },
      });
    }),

  cancel: () =>
    runInOrder(async () => {
      await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
      await Notifications.dismissNotificationAsync(REMINDER_ID);
    }),
};
