import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CouponStatus } from '@/types/coupon';
import type { CouponSuggestion } from '@/types/couponSuggestion';

export type TabParamList = {
  Wallet: { statusFilter: CouponStatus } | undefined;
  Map: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Scan: undefined;
  PhotoRead: undefined;
  /** Without params, the form is empty for manual entry. */
  AddCoupon: { suggestion: CouponSuggestion; captureMethod: 'scan' | 'photo' } | undefined;
  EditCoupon: { couponId: string };
  CouponDetail: { couponId: string };
  Till: { couponId: string };
  ShareCard: { couponId: string };
  About: undefined;
  Recovery: undefined;
};

export type StackRouteProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;
