import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '@/src/i18n';
import { useServices } from '@/src/services/context';
import type { ReminderText } from '@/src/services/interfaces';
import { queryKeys } from '@/src/sync/query-keys';

import { getErrorMessage } from './error-messages';
import { openTab } from './navigation';
import { useForegroundTime } from './use-app-state';
import { useReportDeniedPermission } from './use-external-actions';
import { useFeedback } from './use-feedback';
import { useProfile, useUpdatePreferences } from './use-profile';
import { useUserSession } from './use-user-session';

function getReminderText(): ReminderText {
  return i18n.t('sparks.reminder', { returnObjects: true });
}

/** Returns undefined while loading. Permission can be revoked in Settings at any time. */
function useIsReminderOn(): boolean | undefined {
  const { notifications } = useServices();
  const notificationsOn = useProfile().data?.notificationsOn;
  const { data: hasPermission } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifications.hasPermission(),
    staleTime: 0,
  });
  return notificationsOn && hasPermission;
}

export function useReminderToggle(): { isOn: boolean; setIsOn: (isOn: boolean) => void } {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { queryClient } = useUserSession();
  const { showSnackbar } = useFeedback();
  const reportDeniedPermission = useReportDeniedPermission();
  const { mutateAsync: updatePreferences } = useUpdatePreferences();
  const isOn = useIsReminderOn() ?? false;

  const toggle = useMutation({
    async mutationFn(notificationsOn: boolean) {
      if (notificationsOn) {
        const isGranted = await notifications.requestPermission(getReminderText());
        queryClient.setQueryData(queryKeys.notificationPermission, isGranted);
        if (!isGranted) return reportDeniedPermission(t('profile.notificationsDenied'));
      }
      await updatePreferences({ notificationsOn });
    },
    onError: (error) => showSnackbar({ text: getErrorMessage(error) }),
  });

  return { isOn: toggle.isPending ? toggle.variables : isOn, setIsOn: toggle.mutate };
}

/** Keeps the phone's scheduled reminder equal to the preference, and opens Sparks on a tap. */
export function useReminderSchedule(): void {
  const { notifications } = useServices();
  const { showSnackbar } = useFeedback();
  const isOn = useIsReminderOn();
  // The time zone may have changed while the app was in the background.
  const foregroundTime = useForegroundTime();

  useEffect(() => {
    if (isOn === undefined) return;
    const update = isOn
      ? notifications.scheduleWeeklyReminder(getReminderText())
      : notifications.cancelWeeklyReminder();
    update.catch(() => showSnackbar({ text: i18n.t('profile.reminderError') }));
  }, [notifications, showSnackbar, isOn, foregroundTime]);

  useEffect(() => notifications.subscribeToReminderTaps(() => openTab('/')), [notifications]);
}
