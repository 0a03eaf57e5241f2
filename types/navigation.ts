import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Barcode } from '@/types/barcode';
import type { CouponStatus } from '@/types/coupon';
import type { VoucherCapture } from '@/types/voucherCapture';

export type TabParamList = {
  Wallet: { statusFilter: CouponStatus } | undefined;
  Map: undefined;
  Stats: undefined;
  Settings: undefined;
};

export interface ScanParams {
  /** The scan becomes the `scannedBarcode` param of this route, and opens no new form. */
  formRouteKey?: string;
  /** The code that was just saved. Its voucher is usually still in front of the camera. */
  ignoredCode?: string | null;
}

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Scan: ScanParams | undefined;
  PhotoRead: undefined;
  /** Without `capture`, the form is empty for manual entry. */
  AddCoupon: { capture?: VoucherCapture; scannedBarcode?: Barcode } | undefined;
  EditCoupon: { couponId: string; scannedBarcode?: Barcode };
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
