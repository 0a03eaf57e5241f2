export const couponDetail = {};
