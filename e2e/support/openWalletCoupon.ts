/** Opens Coupon detail from the Wallet card at `cardIndex` among those of `storeName`. */
export function openWalletCoupon(page, storeName, cardIndex = 0) {
  return page
    .getByRole('button', { name: new RegExp(`^${storeName}`) })
    .nth(cardIndex)
    .click();
}
