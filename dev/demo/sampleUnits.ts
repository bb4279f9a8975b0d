import { hasValidCheckDigit } from '@installbay/domain/stock/codes';

/** In stock in every demo company, and printed on the preview's sample labels. */
export const SAMPLE_IMEI = '356938035643809';
export const SAMPLE_SERIAL = '1123570409';
export const SPARE_IMEI = '356938035643817';
export const SAMPLE_ICCID = '8925402100000012345';

/** Fitted to the vehicle whose removal is booked for today. */
export const FITTED_IMEI = withCheckDigit('86415203118724');

export function withCheckDigit(fourteenDigits: string): string {
  const candidates = [...'0123456789'].map(digit => fourteenDigits + digit);
  return candidates.find(hasValidCheckDigit) ?? fourteenDigits;
}
