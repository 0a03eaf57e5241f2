import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { getCouponBarcode } from '@/domain/barcode/couponBarcode';
import {
  computeTillCodeLayout,
  type TillCodeLayout,
  type TillCodeOptions,
} from '@/domain/till/tillCodeLayout';
import { useAppDispatch } from '@/hooks/use-store';
import { editCoupon } from '@/store/coupons/couponActions';
import type { Barcode } from '@/types/barcode';
import type { Coupon } from '@/types/coupon';

const DEFAULT_OPTIONS: TillCodeOptions = {
  isNarrow: false,
  isRotated: false,
  hasLargeDigits: false,
};
const EMPTY_LAYOUT: TillCodeLayout = { drawing: null, isRotated: false, canRotate: false };

// The fraction of the window height between the header and the footer, until it is measured.
const ESTIMATED_HEIGHT_RATIO = 0.7;
// Font sizes derive from the height, and Android throws for a font size of 0.
const MIN_AREA_HEIGHT = 200;

export interface TillCode {
  barcode: Barcode | null;
  layout: TillCodeLayout;
  /** They describe the till's scanner, so they apply to every page. */
  options: TillCodeOptions;
  areaHeight: number;
  measureArea: (event: LayoutChangeEvent) => void;
  toggleOption: (optionName: keyof TillCodeOptions) => void;
  /** FNC1 is a property of the printed code, so this change is stored on the coupon. */
  toggleLeadingFnc1: () => void;
}

export function useTillCode(coupon: Coupon): TillCode {
  const dispatch = useAppDispatch();
  const { width, height: windowHeight, scale: pixelRatio } = useWindowDimensions();
  const [areaHeight, setAreaHeight] = useState(windowHeight * ESTIMATED_HEIGHT_RATIO);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);

  const barcode = getCouponBarcode(coupon);
  const layout = barcode
    ? computeTillCodeLayout(barcode, { width, height: areaHeight, pixelRatio }, options)
    : EMPTY_LAYOUT;

  return {
    barcode,
    layout,
    options,
    areaHeight,
    measureArea: (event) =>
      setAreaHeight(Math.max(MIN_AREA_HEIGHT, event.nativeEvent.layout.height)),
    toggleOption: (optionName) => setOptions({ ...options, [optionName]: !options[optionName] }),
    toggleLeadingFnc1: () =>
      dispatch(editCoupon(coupon.id, { hasLeadingFnc1: !coupon.hasLeadingFnc1 })),
  };
}
