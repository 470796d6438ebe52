import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '@/src/services/device/notifications';

const TEXT = { title: 'New Sparks', body: 'See who to pitch.', channelName: 'Weekly Sparks' };
let mockSystem;

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: async (id, channel) => mockSystem.channels.set(id, channel.name),
  scheduleNotificationAsync: async (request) =>
    mockSystem.requests.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => mockSystem.requests.delete(id),
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    mockSystem.listeners.add(listener);
    return { remove: () => mockSystem.listeners.delete(listener) };
  },
}));

function tapNotification({ identifier = 'weekly-sparks', date = 1 } = {}) {
  const response = { notification: { date, request: { identifier } } };
  mockSystem.lastResponse = response;
  mockSystem.listeners.forEach((listener) => listener(response));
}

function subscribe() {
  const listener = jest.fn();
  return { listener, unsubscribe: notifications.subscribeToReminderTaps(listener) };
}

beforeEach(() => {
  jest.restoreAllMocks();
  ExpoNotifications.requestPermissionsAsync.mockReset();
  mockSystem = {
    channels: new Map(),
    requests: new Map(),
    listeners: new Set(),
    lastResponse: null,
  };
});

describe('permission', () => {
  test.each([true, false])('a request resolves to granted: %s', async (granted) => {
    ExpoNotifications.requestPermissionsAsync.mockResolvedValue({ granted });

    expect(await notifications.requestPermission(TEXT)).toBe(granted);
  });

  test('the Android channel exists before the prompt', async () => {
    let channelNames;
    ExpoNotifications.requestPermissionsAsync.mockImplementation(async () => {
      channelNames = [...mockSystem.channels.values()];
      return { granted: true };
    });

    await notifications.requestPermission(TEXT);

    expect(channelNames).toEqual(Platform.select({ android: ['Weekly Sparks'], ios: [] }));
  });

  test('a check does not prompt', async () => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await notifications.hasPermission()).toBe(false);
    expect(ExpoNotifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('scheduling', () => {
  test('rescheduling leaves one Monday reminder, for the current time zone', async () => {
    await notifications.scheduleWeeklyReminder(TEXT);
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330);

    await notifications.scheduleWeeklyReminder(TEXT);

    expect([...mockSystem.requests.values()]).toMatchObject([
      {
        content: { title: TEXT.title, body: TEXT.body },
        trigger: { type: 'weekly', weekday: 2, hour: 12, minute: 30, channelId: 'weekly-sparks' },
      },
    ]);
  });

  test('cancelling removes the reminder', async () => {
    await notifications.scheduleWeeklyReminder(TEXT);

    await notifications.cancelWeeklyReminder();

    expect(mockSystem.requests.size).toBe(0);
  });
});

describe('taps', () => {
  test("reports the tap on each week's reminder", () => {
    const { listener } = subscribe();

    tapNotification({ date: 1 });
    tapNotification({ date: 2 });

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('reports the tap that launched the app to the first subscriber only', () => {
    tapNotification();

    const [first, second] = [subscribe(), subscribe()];

    expect(first.listener).toHaveBeenCalledTimes(1);
    expect(second.listener).not.toHaveBeenCalled();
  });

  test('reports a launch tap once when it also arrives as an event', () => {
    tapNotification();
    const { listener } = subscribe();

    tapNotification();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('ignores another notification', () => {
    const { listener } = subscribe();

    tapNotification({ identifier: 'other' });

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', () => {
    const { listener, unsubscribe } = subscribe();

    unsubscribe();
    tapNotification();

    expect(listener).not.toHaveBeenCalled();
  });
});
