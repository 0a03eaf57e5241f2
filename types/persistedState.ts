import type { UnlockedBadge } from '@/types/badge';
import type { Coupon } from '@/types/coupon';
import type { Settings } from '@/types/settings';

export interface PersistedState {
  coupons: readonly Coupon[];
  settings: Settings;
  badges: readonly UnlockedBadge[];
}
