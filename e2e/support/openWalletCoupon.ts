/** Opens Coupon detail from the first Wallet card whose label starts with `labelPattern`, a regex source. */
export function openWalletCoupon(page, labelPattern) {
  return page
    .getByRole('button', { name: new RegExp(`^${labelPattern}`) })
    .first()
    .click();
}
