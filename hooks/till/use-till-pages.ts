import { useEffect, useState } from 'react';

import { findCouponsByIds, findNextActiveCoupon, listTillCouponIds } from '@/domain/till/tillPages';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { redeemCoupon, undoRedemption } from '@/store/coupons/couponActions';
import { selectActiveCoupons } from '@/store/coupons/couponSelectors';
import type { Coupon } from '@/types/coupon';

// Longer than the interval between the two taps of a double tap.
const CONFIRMATION_DURATION_MS = 900;

export interface TillPages {
  /** Fixed when Till view opens, so a redeemed coupon keeps its page. */
  pageCoupons: Coupon[];
  pageIndex: number;
  currentCoupon: Coupon;
  nextActiveCouponId: string | undefined;
  /** The ids of the coupons redeemed since Till view opened. */
  redeemedIds: string[];
  /** Null after an undo, so that a double tap on the undo link reverts one redemption. */
  lastRedeemedId: string | null;
  /** True from a redemption until the next coupon is shown. */
  isConfirming: boolean;
  showCoupon: (couponId: string) => void;
  /** Does nothing when there is no page at `pageIndex + pageOffset`. */
  showAdjacentPage: (pageOffset: 1 | -1) => void;
  redeemCurrentCoupon: () => void;
  undoCouponRedemption: (couponId: string) => void;
}

export function useTillPages(openedCoupon: Coupon): TillPages {
  const dispatch = useAppDispatch();
  const { hapticFeedback } = useServices();
  const coupons = useAppSelector((state) => state.coupons);
  const activeCoupons = useAppSelector(selectActiveCoupons);
  const [couponIds] = useState(() => listTillCouponIds(openedCoupon, activeCoupons));
  const [currentId, setCurrentId] = useState(openedCoupon.id);
  const [redeemedIds, setRedeemedIds] = useState<string[]>([]);
  const [lastRedeemedId, setLastRedeemedId] = useState<string | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const pageCoupons = findCouponsByIds(coupons, couponIds);
  const currentCoupon = pageCoupons.find(({ id }) => id === currentId) ?? openedCoupon;
  const pageIndex = pageCoupons.indexOf(currentCoupon);
  const nextActiveCouponId = findNextActiveCoupon(pageCoupons, pageIndex)?.id;

  useEffect(() => {
    if (!isConfirming) return undefined;
    const timer = setTimeout(() => {
      setIsConfirming(false);
      if (nextActiveCouponId !== undefined) setCurrentId(nextActiveCouponId);
    }, CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isConfirming, nextActiveCouponId]);

  function showCoupon(couponId: string) {
    setIsConfirming(false);
    setCurrentId(couponId);
  }

  function showAdjacentPage(pageOffset: 1 | -1) {
    const adjacentCoupon = pageCoupons[pageIndex + pageOffset];
    if (!adjacentCoupon) return;
    hapticFeedback.signalSelection();
    showCoupon(adjacentCoupon.id);
  }

  function redeemCurrentCoupon() {
    dispatch(redeemCoupon(currentCoupon.id));
    hapticFeedback.signalSuccess();
    setRedeemedIds([...redeemedIds, currentCoupon.id]);
    setLastRedeemedId(currentCoupon.id);
    setIsConfirming(true);
  }

  function undoCouponRedemption(couponId: string) {
    dispatch(undoRedemption(couponId));
    setRedeemedIds(redeemedIds.filter((redeemedId) => redeemedId !== couponId));
    setLastRedeemedId(null);
    showCoupon(couponId);
  }

  return {
    pageCoupons,
    pageIndex,
    currentCoupon,
    nextActiveCouponId,
    redeemedIds,
    lastRedeemedId,
    isConfirming,
    showCoupon,
    showAdjacentPage,
    redeemCurrentCoupon,
    undoCouponRedemption,
  };
}
