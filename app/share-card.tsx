import { useTranslation } from 'react-i18next';

import { MissingCouponScreen } from '@/components/couponDetail/MissingCouponScreen';
import { ShareCardPreview } from '@/components/shareCard/ShareCardPreview';
import { ActionButton } from '@/components/ui/controls/ActionButton';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { AppText } from '@/components/ui/text/AppText';
import { useCardSharing } from '@/hooks/shareCard/use-card-sharing';
import { useAppSelector } from '@/hooks/use-store';
import { selectCouponById } from '@/store/coupons/couponSelectors';
import type { StackRouteProps } from '@/types/navigation';

export function ShareCardScreen({ route }: StackRouteProps<'ShareCard'>) {
  const { t } = useTranslation();
  const coupon = useAppSelector((state) => selectCouponById(state, route.params.couponId));
  const { cardRef, isSharing, shareCard } = useCardSharing(coupon);
  if (!coupon) return <MissingCouponScreen />;

  return (
    <StackScreen
      title={t('shareCard.title')}
      footer={
        <ActionButton
          icon="ios-share"
          label={t('shareCard.send')}
          isBusy={isSharing}
          onPress={shareCard}
        />
      }
    >
      <ShareCardPreview coupon={coupon} cardRef={cardRef} />
      {coupon.status !== 'active' && (
        <NoticeBox tone="warning" message={t(`shareCard.statusNotice.${coupon.status}`)} />
      )}
      {coupon.status === 'active' && coupon.code !== null && (
        <AppText isCentered color="textSecondary">
          {t('shareCard.warning')}
        </AppText>
      )}
    </StackScreen>
  );
}
