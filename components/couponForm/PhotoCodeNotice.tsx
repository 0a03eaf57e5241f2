import { useTranslation } from 'react-i18next';

import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { groupCodeDigits } from '@/domain/barcode/codeText';
import type { VoucherCapture } from '@/types/voucherCapture';

interface PhotoCodeNoticeProps {
  capture: VoucherCapture;
  onScanPress: () => void;
}

/** Asks for a scan when the bars in a photo did not decode. */
export function PhotoCodeNotice({ capture, onScanPress }: PhotoCodeNoticeProps) {
  const { t } = useTranslation();
  const { code } = capture.suggestion;
  if (code !== null && !capture.isCodeFromText) return null;

  return (
    <NoticeBox
      tone="warning"
      message={
        code === null
          ? t('couponForm.photoCode.missing')
          : t('couponForm.photoCode.unverified', { code: groupCodeDigits(code) })
      }
      action={{ label: t('common.addMenu.scan'), onPress: onScanPress }}
    />
  );
}
