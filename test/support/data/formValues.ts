import { getTypedCodeValues } from '@/domain/couponForm/codeValues';
import { changeCode, convertCaptureToValues } from '@/domain/couponForm/formSuggestions';
import { createEmptyValues } from '@/domain/couponForm/formValues';
import { suggestCouponFields } from '@/domain/voucher/suggestCouponFields';
import { TEST_TODAY } from '@/test/support/testClock';
import { FORMATTERS } from '@/utils/formatters';

export const FORM_ENVIRONMENT = { today: TEST_TODAY, formatGrosze: FORMATTERS.pl.formatGrosze };

export function createFormValues(overrides = {}) {
  return { ...createEmptyValues(TEST_TODAY), ...overrides };
}

/** The form after a photo that gave only `suggestedFields`. */
export function createPhotoValues(suggestedFields) {
  const emptySuggestion = suggestCouponFields({ textLines: [], barcodes: [], today: TEST_TODAY });
  const suggestion = { ...emptySuggestion, ...suggestedFields };
  return convertCaptureToValues({ source: 'photo', suggestion }, FORM_ENVIRONMENT);
}

export function typeCode(values, codeText) {
  return changeCode(values, getTypedCodeValues(values, codeText), FORM_ENVIRONMENT);
}
