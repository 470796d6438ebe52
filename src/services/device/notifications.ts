import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getReminderTime } from '@/src/lib/reminder-schedule';
import type { Notifications, ReminderText } from '@/src/services/interfaces';

const REMINDER_ID = 'weekly-sparks';
const CHANNEL_ID = 'weekly-sparks';
// expo-notifications numbers weekdays from Sunday, which is 1.
const MONDAY = 2;

async function createChannel({ channelName }: ReminderText): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

export const notifications: Notifications = {
  async requestPermission(text) {
    // Android shows no prompt until the app has a channel.
    await createChannel(text);
    const { granted } = await ExpoNotifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return granted;
  },

  async hasPermission() {
    const { granted } = await ExpoNotifications.getPermissionsAsync();
    return granted;
  },

  async scheduleWeeklyReminder(text) {
    await createChannel(text);
    // Scheduling replaces the request that has the same identifier.
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title: text.title, body: text.body, sound: true },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.WEEKLY,
        channelId: CHANNEL_ID,
        weekday: MONDAY,
        ...getReminderTime(new Date()),
      },
    });
  },

  cancelWeeklyReminder() {
    return ExpoNotifications.cancelScheduledNotificationAsync(REMINDER_ID);
  },

  subscribeToReminderTaps(listener) {
    let handledDeliveryTime: number | undefined;

    function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
      if (response?.notification.request.identifier !== REMINDER_ID) return;
      // The tap that launches the app can arrive both as the last response and as an event.
      if (response.notification.date === handledDeliveryTime) return;
      handledDeliveryTime = response.notification.date;
      // Otherwise the next subscriber would receive this tap again.
      ExpoNotifications.clearLastNotificationResponse();
      listener();
    }

    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
