import { useTranslation } from 'react-i18next';

import { CouponDetailFooter } from '@/components/couponDetail/CouponDetailFooter';
import { CouponFieldList } from '@/components/couponDetail/CouponFieldList';
import { CouponSummaryCard } from '@/components/couponDetail/CouponSummaryCard';
import { MissingCouponScreen } from '@/components/couponDetail/MissingCouponScreen';
import { ReminderTimeList } from '@/components/couponDetail/ReminderTimeList';
import { ActionButton } from '@/components/ui/controls/ActionButton';
import { IconButton } from '@/components/ui/controls/IconButton';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { isSundayExpiry } from '@/domain/coupon/couponUrgency';
import { useDeleteCoupon } from '@/hooks/use-delete-coupon';
import { useAppSelector } from '@/hooks/use-store';
import { selectCouponById } from '@/store/coupons/couponSelectors';
import type { StackRouteProps } from '@/types/navigation';

export function CouponDetailScreen({ navigation, route }: StackRouteProps<'CouponDetail'>) {
  const { couponId } = route.params;
  const { t } = useTranslation();
  const deleteCoupon = useDeleteCoupon();
  const coupon = useAppSelector((state) => selectCouponById(state, couponId));
  if (!coupon) return <MissingCouponScreen />;

  const isActive = coupon.status === 'active';

  function openTill() {
    navigation.navigate('Till', { couponId });
  }

  function deleteAndGoBack() {
    // The screen still receives taps while it animates out.
    if (!coupon || !navigation.isFocused()) return;
    deleteCoupon(coupon);
    navigation.goBack();
  }

  return (
    <StackScreen
      headerActions={
        <>
          <IconButton
            icon="ios-share"
            label={t('couponDetail.shareCard')}
            onPress={() => navigation.navigate('ShareCard', { couponId })}
          />
          <IconButton
            icon="edit"
            label={t('couponDetail.edit')}
            onPress={() => navigation.navigate('EditCoupon', { couponId })}
          />
        </>
      }
      footer={<CouponDetailFooter coupon={coupon} onShowAtTill={openTill} />}
    >
      <CouponSummaryCard coupon={coupon} />
      {isActive && isSundayExpiry(coupon.expiryDate) && (
        <NoticeBox tone="warning" message={t('couponDetail.sundayNotice')} />
      )}
      {coupon.status === 'expired' && (
        <NoticeBox tone="neutral" message={t('couponDetail.expiredNotice')} />
      )}
      <CouponFieldList coupon={coupon} />
      {isActive && <ReminderTimeList expiryDate={coupon.expiryDate} />}
      {isActive && coupon.code !== null && (
        <NoticeBox tone="neutral" icon="receipt-long" message={t('couponDetail.keepPaper')} />
      )}
      {coupon.status === 'redeemed' && (
        <ActionButton
          variant="secondary"
          icon="fullscreen"
          label={t('couponDetail.showAtTill')}
          onPress={openTill}
        />
      )}
      <ActionButton
        variant="destructiveSecondary"
        icon="delete-outline"
        label={t('common.delete')}
        onPress={deleteAndGoBack}
      />
    </StackScreen>
  );
}
