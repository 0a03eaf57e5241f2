import type { CouponIssuer } from '@/types/coupon';
import type { Machine } from '@/types/machine';
import { NETWORK_IDS, type NetworkId } from '@/types/network';
import { foldText } from '@/utils/text';

const BIEDRONKA_OPERATOR = 'jeronimo martins';

function findNetworkId({ name, brand, operator }: Machine): NetworkId | undefined {
  const text = foldText([name, brand, operator].join(' '));
  if (text.includes(BIEDRONKA_OPERATOR)) return 'biedronka';
  // The id of a built-in network is its folded name.
  const words = text.split(/[^a-z]+/);
  return NETWORK_IDS.find((networkId) => networkId !== 'other' && words.includes(networkId));
}

export function getMachineTitle({ name, brand, operator }: Machine): string | null {
  return name ?? brand ?? operator;
}

/** The store whose coupons are issued at `machine`, or null when no tag names one. */
export function findMachineIssuer(machine: Machine): CouponIssuer | null {
  const networkId = findNetworkId(machine);
  if (networkId) return { networkId, customStore: null };

  // A store's operator is usually a company name, and a machine's brand its manufacturer.
  const { kind, name, brand, operator } = machine;
  const customStore = kind === 'store' ? (brand ?? name ?? operator) : (operator ?? brand ?? name);
  return customStore === null ? null : { networkId: 'other', customStore };
}
