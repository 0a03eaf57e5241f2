import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { isRedeemed } from '@/domain/coupon/couponLifecycle';
import { useValidityText } from '@/hooks/couponDetail/use-validity-text';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import { redeemCoupon, undoRedemption } from '@/store/coupons/couponActions';
import type { Coupon } from '@/types/coupon';

interface CouponDetailFooterProps {
  coupon: Coupon;
  onShowAtTill: () => void;
}

export function CouponDetailFooter({ coupon, onShowAtTill }: CouponDetailFooterProps) {
  const { t } = useTranslation();
  const { hapticFeedback } = useServices();
  const dispatch = useAppDispatch();
  const validityText = useValidityText(coupon);

  function markRedeemed() {
    dispatch(redeemCoupon(coupon.id));
    hapticFeedback.signalSuccess();
  }

  // The notice takes the position of "Mark redeemed", so that a double tap does not undo it.
  if (isRedeemed(coupon)) {
    return (
      <>
        <ActionButton
          variant="secondary"
          icon="undo"
          label={t('couponDetail.undoRedeem')}
          onPress={() => dispatch(undoRedemption(coupon.id))}
        />
        <NoticeBox tone="success" message={validityText} />
      </>
    );
  }

  return (
    <>
      <ActionButton icon="fullscreen" label={t('couponDetail.showAtTill')} onPress={onShowAtTill} />
      <ActionButton
        variant="secondary"
        label={t('couponDetail.markRedeemed')}
        onPress={markRedeemed}
      />
    </>
  );
}
