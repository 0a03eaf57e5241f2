import { CommonActions } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { findCodeError, type CouponErrorReason } from '@/domain/coupon/couponValidation';
import { suggestCouponFields } from '@/domain/voucher/suggestCouponFields';
import { useCaptureRouting } from '@/hooks/capture/use-capture-routing';
import { useServices } from '@/hooks/use-services';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/store/selectors';
import type { Barcode } from '@/types/barcode';
import type { ScanParams } from '@/types/navigation';

/** A saved or dismissed code is ignored until it has been out of view for this long. */
const RESCAN_DELAY_MS = 2000;
const ERROR_DURATION_MS = 4000;

export function useBarcodeScan({ formRouteKey, ignoredCode = null }: ScanParams = {}) {
  const navigation = useStackNavigation();
  const { hapticFeedback } = useServices();
  const today = useAppSelector(selectToday);
  const { routeCapture, duplicateCoupon, dismissDuplicate } = useCaptureRouting();
  const [errorReason, setErrorReason] = useState<CouponErrorReason | null>(null);
  // The camera repeats its callback faster than state updates render.
  const isLockedRef = useRef(false);
  const ignoredScanRef = useRef<{ code: string | null; lastSeenMs: number } | null>(null);

  useEffect(() => {
    ignoredScanRef.current = { code: ignoredCode, lastSeenMs: Date.now() };
  }, [ignoredCode]);

  useEffect(() => {
    if (!errorReason) return;
    const timer = setTimeout(() => setErrorReason(null), ERROR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [errorReason]);

  function acceptBarcode(barcode: Barcode) {
    isLockedRef.current = true;
    hapticFeedback.signalSuccess();
    if (formRouteKey === undefined) {
      const suggestion = suggestCouponFields({ textLines: [], barcodes: [barcode], today });
      routeCapture({ source: 'code', suggestion });
    } else {
      const action = CommonActions.setParams({ scannedBarcode: barcode });
      navigation.dispatch({ ...action, source: formRouteKey });
      navigation.goBack();
    }
  }

  function processBarcode(barcode: Barcode) {
    if (isLockedRef.current) return;
    const nowMs = Date.now();
    const ignoredScan = ignoredScanRef.current;
    if (barcode.code === ignoredScan?.code && nowMs - ignoredScan.lastSeenMs < RESCAN_DELAY_MS) {
      ignoredScan.lastSeenMs = nowMs;
      return;
    }
    const codeErrorReason = findCodeError(barcode);
    setErrorReason(codeErrorReason);
    if (!codeErrorReason) acceptBarcode(barcode);
  }

  function resumeScanning() {
    ignoredScanRef.current = { code: duplicateCoupon?.code ?? null, lastSeenMs: Date.now() };
    isLockedRef.current = false;
    dismissDuplicate();
  }

  return { processBarcode, errorReason, duplicateCoupon, resumeScanning };
}
