import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/services/context';

import { useFeedback } from './use-feedback';

export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  return async (text) => {
    const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
    showSnackbar({ text: isCopied ? t('common.copied') : t('common.copyError') });
  };
}

export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  return async (url) => {
    await Linking.openURL(url).catch(() => showSnackbar({ text: t('common.linkError') }));
  };
}

export function useOpenLegalPage(): (page: 'terms' | 'privacy') => Promise<void> {
  const { apiUrl } = useServices();
  const openUrl = useOpenUrl();
  return (page) => openUrl(`${apiUrl}/${page}`);
}

/** Reports a denied permission and offers the system settings. */
export function useReportDeniedPermission(): (text: string) => void {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  return (text) =>
    showSnackbar({
      text,
      action: { label: t('common.openSettings'), onPress: () => void Linking.openSettings() },
    });
}
