import { countContainers } from '@/domain/coupon/containerCount';
import type { MonthGroup } from '@/domain/stats/monthGroups';
import type { Settings } from '@/types/settings';
import { sumGrosze } from '@/utils/money';

export type ContainerRates = Pick<Settings, 'depositPerContainerGrosze' | 'co2PerContainerGrams'>;

export interface Savings {
  redeemedCount: number;
  recoveredGrosze: number;
  containerCount: number;
  co2Grams: number;
  lostGrosze: number;
}

export function sumSavings(groups: readonly MonthGroup[], rates: ContainerRates): Savings {
  let redeemedCount = 0;
  let recoveredGrosze = 0;
  let containerCount = 0;
  let lostGrosze = 0;

  for (const { redeemed, expired } of groups) {
    redeemedCount += redeemed.length;
    lostGrosze += sumGrosze(expired);
    for (const coupon of redeemed) {
      recoveredGrosze += coupon.amountGrosze;
      containerCount += countContainers(coupon, rates.depositPerContainerGrosze);
    }
  }

  const co2Grams = containerCount * rates.co2PerContainerGrams;
  return { redeemedCount, recoveredGrosze, containerCount, co2Grams, lostGrosze };
}
