import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { SHARE_CARD_SIZE } from '@/constants/shareCard';
import { useServices } from '@/hooks/use-services';
import { useShowToast } from '@/hooks/use-toasts';
import type { Coupon } from '@/types/coupon';

/** `shareCard` captures the view at `cardRef` as a PNG and opens the system share sheet. */
export function useCardSharing() {
  const { t } = useTranslation();
  const { fileExchange, viewCapturer } = useServices();
  const showToast = useShowToast();
  const cardRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareCard({ expiryDate }: Coupon) {
    if (isSharing || !cardRef.current) return;
    setIsSharing(true);
    try {
      const pngUri = await viewCapturer.capturePng(cardRef.current, SHARE_CARD_SIZE);
      const fileName = t('shareCard.fileName', { expiryDate });
      await fileExchange.shareFile(pngUri, { fileName, mimeType: 'image/png' });
    } catch {
      showToast({ message: t('shareCard.failure') });
    }
    setIsSharing(false);
  }

  return { cardRef, isSharing, shareCard };
}
