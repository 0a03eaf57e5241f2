/** Returns the GS1 mod-10 check digit for `payloadDigits`, which excludes the check digit. */
export function computeCheckDigit(payloadDigits: string): number {
  let weightedSum = 0;
  for (let index = 0; index < payloadDigits.length; index += 1) {
    const weight = (payloadDigits.length - index) % 2 === 1 ? 3 : 1;
    weightedSum += Number(payloadDigits[index]) * weight;
  }
  return (10 - (weightedSum % 10)) % 10;
}

export function hasValidCheckDigit(digits: string): boolean {
  return computeCheckDigit(digits.slice(0, -1)) === Number(digits.slice(-1));
}
