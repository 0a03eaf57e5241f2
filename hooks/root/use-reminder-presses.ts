import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useShowToast } from '@/hooks/ui/use-toasts';
import { useServices } from '@/hooks/use-services';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { selectVisibleCoupons } from '@/store/coupons/couponSelectors';
import type { RootState } from '@/store/storeTypes';

/** Opens the coupon of a pressed reminder, or the Wallet for a merged reminder or a deleted coupon. */
export function useReminderPresses(): void {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const navigation = useStackNavigation();
  const store = useStore<RootState>();
  const showToast = useShowToast();
  const { dismissAll: dismissAllSheets } = useBottomSheetModal();

  const openReminderTarget = useEffectEvent((couponId: string | null) => {
    // An open sheet would cover the target screen.
    dismissAllSheets();
    const coupon = selectVisibleCoupons(store.getState()).find(({ id }) => id === couponId);
    if (coupon) {
      navigation.navigate('CouponDetail', { couponId: coupon.id });
      return;
    }
    navigation.popTo('Tabs', { screen: 'Wallet', params: { statusFilter: 'active' } });
    if (couponId !== null) showToast({ message: t('reminders.couponMissing') });
  });

  useEffect(
    () => notifier.subscribeToPresses((couponId) => openReminderTarget(couponId)),
    [notifier],
  );
}
