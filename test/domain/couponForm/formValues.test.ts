import { findFormErrors } from '@/domain/couponForm/formErrors';
import { convertCouponToValues, convertValuesToFields } from '@/domain/couponForm/formValues';
import { createCoupon } from '@/test/support/data/createCoupon';
import { FORM_ENVIRONMENT } from '@/test/support/data/formValues';

function createEditedValues(coupon, changes) {
  return { ...convertCouponToValues(coupon, FORM_ENVIRONMENT), ...changes };
}

describe('convertValuesToFields', () => {
  test('clears containerCount when the amount changes', () => {
    const values = createEditedValues(createCoupon({ containerCount: 7 }), { amountText: '4' });

    expect(convertValuesToFields(values).containerCount).toBeNull();
  });

  test('keeps containerCount when the same amount is retyped', () => {
    const values = createEditedValues(createCoupon({ containerCount: 7 }), { amountText: '3.5' });

    expect(convertValuesToFields(values).containerCount).toBe(7);
  });

  test('drops a typed store name when a chain is selected', () => {
    const values = createEditedValues(createCoupon(), { customStore: 'Dino' });

    expect(convertValuesToFields(values).customStore).toBeNull();
  });
});

describe('findFormErrors', () => {
  test.each([
    [{ amountText: '0' }, { amountText: 'validation.amountOutOfRange' }],
    [{ amountText: '1000' }, { amountText: 'validation.amountOutOfRange' }],
    [{ amountText: '3,505' }, { amountText: 'couponForm.errors.amountUnparsable' }],
    [{ networkId: null }, { networkId: 'couponForm.errors.storeMissing' }],
    [{ codeText: 'A'.repeat(201) }, { codeText: 'validation.codeLength' }],
    [{ notes: 'a'.repeat(501) }, { notes: 'validation.notesTooLong' }],
  ])('assigns error %# to its input', (changes, expectedErrors) => {
    expect(findFormErrors(createEditedValues(createCoupon(), changes), [])).toEqual(expectedErrors);
  });

  test('accepts a code that only another network has', () => {
    const coupon = createCoupon();

    expect(findFormErrors(createEditedValues(coupon, { networkId: 'aldi' }), [coupon])).toEqual({});
  });

  test('accepts a second coupon without a code', () => {
    const coupon = createCoupon({ code: null, format: 'NONE' });

    expect(findFormErrors(createEditedValues(coupon), [coupon])).toEqual({});
  });
});
