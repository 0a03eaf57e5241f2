import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { SHARE_CARD_SIZE } from '@/constants/shareCard';
import { useShowToast } from '@/hooks/ui/use-toasts';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { useServices } from '@/hooks/use-services';
import type { Coupon } from '@/types/coupon';

/** `shareCard` captures the view at `cardRef` as a PNG and opens the system share sheet. */
export function useCardSharing(coupon: Coupon | undefined) {
  const { t } = useTranslation();
  const { fileExchange, viewCapturer } = useServices();
  const showToast = useShowToast();
  const cardRef = useRef<View>(null);

  async function captureAndShareCard() {
    if (!coupon || !cardRef.current) return;
    const pngUri = await viewCapturer.capturePng(cardRef.current, SHARE_CARD_SIZE);
    const fileName = t('shareCard.fileName', { expiryDate: coupon.expiryDate });
    await fileExchange.shareFile(pngUri, { fileName, mimeType: 'image/png' });
  }

  const { isRunning, startTask } = useExclusiveTask(captureAndShareCard, () =>
    showToast({ message: t('shareCard.failure') }),
  );

  return { cardRef, isSharing: isRunning, shareCard: startTask };
}
