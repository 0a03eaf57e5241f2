import { groupCodeDigits } from '@/domain/barcode/codeText';
import { findCodeError } from '@/domain/coupon/couponValidation';
import { isLeadingFnc1Expected } from '@/domain/voucher/barcodeLayouts';
import type { Barcode, BarcodeFormat } from '@/types/barcode';
import type { CouponFields } from '@/types/coupon';

type CodeFields = Pick<CouponFields, 'code' | 'format' | 'hasLeadingFnc1'>;

export interface CodeValues {
  codeText: string;
  format: BarcodeFormat;
  /** False once the format is scanned, stored or chosen. */
  isFormatInferred: boolean;
  /** The scanned or stored code, which is saved verbatim while `codeText` displays it. */
  originalCode: Omit<Barcode, 'format'> | null;
}

const NUMERIC_TEXT_PATTERN = /^[\d\s]+$/;

export const EMPTY_CODE_VALUES: CodeValues = {
  codeText: '',
  format: 'CODE128',
  isFormatInferred: true,
  originalCode: null,
};

/** Only a numeric code is grouped, so that editing another code keeps its control characters. */
function formatCodeText(code: string): string {
  return /^\d+$/.test(code) ? groupCodeDigits(code) : code;
}

function normalizeTypedCode(codeText: string): string {
  return NUMERIC_TEXT_PATTERN.test(codeText) ? codeText.replace(/\s/g, '') : codeText.trim();
}

/** The check digit is ignored, so that a mistyped EAN is reported and not saved as Code 128. */
function inferFormat(code: string): BarcodeFormat {
  if (/^\d{13}$/.test(code)) return 'EAN13';
  if (/^\d{8}$/.test(code)) return 'EAN8';
  const isUnencodable = findCodeError({ code, format: 'CODE128' }) === 'code128Characters';
  return isUnencodable || code.includes('://') ? 'QR' : 'CODE128';
}

export function getCodeValues({ code, format, hasLeadingFnc1 }: CodeFields): CodeValues {
  if (code === null || format === 'NONE') return EMPTY_CODE_VALUES;
  return {
    codeText: formatCodeText(code),
    format,
    isFormatInferred: false,
    originalCode: { code, hasLeadingFnc1 },
  };
}

export function getTypedCodeValues(
  { format, isFormatInferred, originalCode }: CodeValues,
  codeText: string,
): CodeValues {
  const code = normalizeTypedCode(codeText);
  if (code === '') return { ...EMPTY_CODE_VALUES, codeText };
  return {
    codeText,
    format: isFormatInferred ? inferFormat(code) : format,
    isFormatInferred,
    originalCode,
  };
}

export function getEnteredBarcode({ codeText, format, originalCode }: CodeValues): Barcode | null {
  const isUnedited = originalCode !== null && codeText === formatCodeText(originalCode.code);
  const code = isUnedited ? originalCode.code : normalizeTypedCode(codeText);
  if (code === '') return null;
  const hasLeadingFnc1 =
    code === originalCode?.code ? originalCode.hasLeadingFnc1 : isLeadingFnc1Expected(code);
  return { code, format, hasLeadingFnc1: format === 'CODE128' && hasLeadingFnc1 };
}

export function getCodeFields(values: CodeValues): CodeFields {
  return getEnteredBarcode(values) ?? { code: null, format: 'NONE', hasLeadingFnc1: false };
}
