/** Deterministic, so that scheduling a reminder again replaces it. */
export function getReminderId(couponId: string | null, triggerTime: Date): string {
  const subject = couponId === null ? 'summary' : `coupon:${couponId}`;
  return `${subject}:${triggerTime.getTime()}`;
}
