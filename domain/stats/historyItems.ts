import type { CalendarMonth } from '@/domain/stats/calendarMonth';
import { hasRedemptions, sortRedemptions, type MonthGroup } from '@/domain/stats/monthGroups';
import type { RedeemedCoupon } from '@/types/coupon';
import { sumGrosze } from '@/utils/money';

/** The history grows by this many months while scrolling, so older coupons are not sorted up front. */
export const HISTORY_PAGE_MONTH_COUNT = 6;

export type HistoryItem =
  | { type: 'month'; key: string; month: CalendarMonth; recoveredGrosze: number }
  | { type: 'coupon'; key: string; coupon: RedeemedCoupon };

/** Lists the latest `monthCount` months with a redemption, each followed by its coupons, latest first. */
export function buildHistoryItems(
  groups: readonly MonthGroup[],
  monthCount: number,
): HistoryItem[] {
  const items: HistoryItem[] = [];
  for (const group of groups.filter(hasRedemptions).slice(-monthCount).reverse()) {
    const { month, redeemed } = group;
    items.push({
      type: 'month',
      key: `month:${month}`,
      month,
      recoveredGrosze: sumGrosze(redeemed),
    });
    for (const coupon of sortRedemptions(group).reverse()) {
      items.push({ type: 'coupon', key: coupon.id, coupon });
    }
  }
  return items;
}
