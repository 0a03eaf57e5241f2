export const couponForm = {};
