import * as Notifications from 'expo-notifications';
import type { Notifier } from './types';

const CHANNEL = 'reminders';
/** iOS rounds a date down to the second and throws if that has passed, which would lose every later reminder. */
const SOONEST_MS = 2000;

/** Local notifications only. Asking for a push token is what would make this library use the network. */
export function createNotifier(): Notifier {
  // Without a handler, a reminder that comes while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false }),
  });

  // Does nothing on iOS. Android 13 shows its permission prompt only once a channel exists.
  const nameChannel = (name: string) =>
    Notifications.setNotificationChannelAsync(CHANNEL, { name, importance: Notifications.AndroidImportance.DEFAULT });

  return {
    onlyWhileOpen: false,

    isPermitted: async () => (await Notifications.getPermissionsAsync()).granted,

    async requestPermission() {
      await nameChannel('Hifz');
      return (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
    },

    async schedule(notifications) {
      await Notifications.cancelAllScheduledNotificationsAsync();
      // The title is in the user's language, which the channel's name in the system's settings should be too.
      if (notifications[0]) await nameChannel(notifications[0].title);
      for (const { at, title, body } of notifications) {
        const date = Math.max(at, Date.now() + SOONEST_MS);
        await Notifications.scheduleNotificationAsync({
          content: { title, body },
          trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
        });
      }
    },
  };
}
