import assert from 'node:assert/strict';

interface Request {
  content: { body: string };
  trigger: { type: string; date: number; channelId: string };
}

/** expo-notifications 57 with the app in front. It has no push functions, so a call to one fails the test. */
export function fakeNotifications(os: string) {
  const shown: string[] = [];
  const channels = new Set<string>();
  let pending: Request[] = [];
  let granted = false;
  let handler: { handleNotification(): Promise<{ shouldShowBanner: boolean }> } | undefined;

  setInterval(async () => {
    const due = pending.filter(({ trigger }) => trigger.date <= Date.now());
    pending = pending.filter((request) => !due.includes(request));
    if ((await handler?.handleNotification())?.shouldShowBanner) shown.push(...due.map(({ content }) => content.body));
  }, 20).unref();

  return {
    shown,
    waiting: () => pending.map(({ content }) => content.body),
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: (given: typeof handler) => void (handler = given),
    setNotificationChannelAsync: async (id: string) => void channels.add(id),
    getPermissionsAsync: async () => ({ granted }),
    // Android 13 shows no prompt until a channel exists.
    requestPermissionsAsync: async () => ({ granted: (granted = os === 'ios' || channels.size > 0) }),
    cancelAllScheduledNotificationsAsync: async () => void (pending = []),
    async scheduleNotificationAsync(request: Request) {
      assert.equal(request.trigger.type, 'date');
      assert.ok(channels.has(request.trigger.channelId));
      if (os === 'ios') assert.ok(Math.floor(request.trigger.date / 1000) * 1000 > Date.now(), 'the time has passed');
      pending.push(request);
    },
  };
}
