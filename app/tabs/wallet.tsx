import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ReminderPermissionNotice } from '@/components/coupon/ReminderPermissionNotice';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { TAB_CONTENT_STYLE, TabScreen } from '@/components/ui/layout/TabScreen';
import { ScreenTitle } from '@/components/ui/text/ScreenTitle';
import { CouponRow } from '@/components/wallet/CouponRow';
import { WalletEmptyState } from '@/components/wallet/WalletEmptyState';
import { WalletTotal } from '@/components/wallet/WalletTotal';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/use-store';
import {
  selectActiveCoupons,
  selectExpiredCoupons,
  selectRedeemedCoupons,
} from '@/store/coupons/couponSelectors';
import type { Coupon } from '@/types/coupon';
import type { TabParamList } from '@/types/navigation';

const STATUS_FILTERS = ['active', 'expired', 'redeemed'] as const;

const SELECTORS_BY_STATUS = {
  active: selectActiveCoupons,
  expired: selectExpiredCoupons,
  redeemed: selectRedeemedCoupons,
};

export function WalletScreen({ route, navigation }: BottomTabScreenProps<TabParamList, 'Wallet'>) {
  const { t } = useTranslation();
  const statusFilter = route.params?.statusFilter ?? 'active';
  const coupons = useAppSelector((state) => SELECTORS_BY_STATUS[statusFilter](state));
  const [isScrollEnabled, setIsScrollEnabled] = useState(true);
  const listRef = useRef<FlatList<Coupon>>(null);
  useScrollToTop(listRef);

  return (
    <TabScreen>
      <FlatList
        ref={listRef}
        data={coupons}
        keyExtractor={(coupon) => coupon.id}
        renderItem={({ item, index }) => (
          <CouponRow coupon={item} rowIndex={index} onScrollEnabledChange={setIsScrollEnabled} />
        )}
        initialNumToRender={8}
        windowSize={3}
        scrollEnabled={isScrollEnabled}
        contentContainerStyle={TAB_CONTENT_STYLE}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <ScreenTitle title={t('common.tabs.Wallet')} />
            <ReminderPermissionNotice />
            <WalletTotal />
            <SegmentedControl
              options={STATUS_FILTERS.map((value) => ({
                value,
                label: t(`wallet.filters.${value}`),
              }))}
              selectedValue={statusFilter}
              onSelect={(value) => navigation.setParams({ statusFilter: value })}
            />
          </View>
        }
        ListEmptyComponent={<WalletEmptyState statusFilter={statusFilter} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.lg, paddingBottom: SPACING.lg },
});
