import { suggestCouponFields } from '@/domain/voucher/suggestCouponFields';

export const VOUCHER_TODAY = '2027-01-09';

/** 10.00 zł, issued on 2027-01-09. */
export const BIEDRONKA_CODE = '9841000000000179949600001004';
/** 7.00 zł of deposits and 2.60 zł for other containers. */
export const LIDL_CODE = '201002602007000000000001';

export function createCode128(code) {
  return { code, format: 'CODE128', hasLeadingFnc1: false };
}

export function readVoucher(textLines, ...barcodes) {
  return suggestCouponFields({ textLines, barcodes, today: VOUCHER_TODAY });
}
