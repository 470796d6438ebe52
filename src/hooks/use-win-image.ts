import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { WIN_IMAGE_SIZE } from '@/constants/win-graphic';
import { useServices } from '@/src/services/context';

import { useReportDeniedPermission } from './use-external-actions';
import { useFeedback } from './use-feedback';

type Destination = 'shareSheet' | 'photos';

interface WinImageExport {
  exportImage: (destination: Destination) => Promise<void>;
  pendingDestination: Destination | null;
}

/** Captures the view in `cardRef` as a PNG and sends it to a destination. */
export function useExportWinImage(cardRef: RefObject<View | null>): WinImageExport {
  const { t } = useTranslation();
  const { imageCapture, sharing, photos } = useServices();
  const { showSnackbar } = useFeedback();
  const reportDeniedPermission = useReportDeniedPermission();
  const [pendingDestination, setPendingDestination] = useState<Destination | null>(null);

  async function exportImage(destination: Destination): Promise<void> {
    if (!cardRef.current) return;
    setPendingDestination(destination);
    try {
      const uri = await imageCapture.capturePng(cardRef.current, WIN_IMAGE_SIZE);
      if (destination === 'shareSheet') await sharing.sharePng(uri);
      else if ((await photos.saveImage(uri)) === 'saved') showSnackbar({ text: t('win.saved') });
      else reportDeniedPermission(t('win.photosDenied'));
    } catch {
      showSnackbar({ text: t('win.exportError') });
    } finally {
      setPendingDestination(null);
    }
  }

  return { exportImage, pendingDestination };
}
