import { DEFAULT_VALIDITY_DAYS } from '@/constants/couponRules';
import { CHAINS } from '@/domain/voucher/chains';
import type { Chain } from '@/domain/voucher/chains';
import type { CalendarDate } from '@/types/calendar';
import type { NetworkId } from '@/types/network';

export function findChainPeriodDays(chain: Chain | null, issueDate: CalendarDate): number | null {
  const period = chain?.validityPeriods?.find(({ issuedFrom = '' }) => issuedFrom <= issueDate);
  return period?.days ?? null;
}

/** Returns the chain's known period for `issueDate`, or `DEFAULT_VALIDITY_DAYS`. */
export function getValidityDays(networkId: NetworkId, issueDate: CalendarDate): number {
  // `other` is shared by several chains, so it has no period of its own.
  if (networkId === 'other') return DEFAULT_VALIDITY_DAYS;
  const chain = CHAINS.find((candidate) => candidate.networkId === networkId) ?? null;
  return findChainPeriodDays(chain, issueDate) ?? DEFAULT_VALIDITY_DAYS;
}
