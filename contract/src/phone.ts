import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

import type { ErrorCode } from './errors';

// Cameroon has no trunk prefix, yet people type a 0 before the nine digits.
const TRUNK_ZERO_PATTERN = /^((?:\+|00)?237)?0(?=6\d{8}$)/;

function getPhoneErrorCode(digits: string): ErrorCode {
  if (digits === '') return 'required';
  const parsed = parsePhoneNumberFromString(digits, 'CM');
  if (!parsed) return 'phone_invalid';
  if (parsed.countryCallingCode !== '237') return 'phone_foreign';
  if (/^[5789]\d{7}$/.test(parsed.nationalNumber)) return 'phone_missing_leading_six';
  if (/^2\d{8}$/.test(parsed.nationalNumber)) return 'phone_fixed_line';
  return 'phone_invalid';
}

/** A Cameroonian mobile number in any common spelling, parsed to E.164. */
export const phoneSchema = z
  .string('required')
  .max(40, 'phone_invalid')
  .transform((input, context): string => {
    const digits = input.replace(/[\s\p{Cf}\p{Pd}.()]/gu, '').replace(TRUNK_ZERO_PATTERN, '$1');
    const parsed = parsePhoneNumberFromString(digits, { defaultCountry: 'CM', extract: false });
    if (parsed?.country === 'CM' && parsed.isValid()) return parsed.number;
    context.addIssue(getPhoneErrorCode(digits));
    return z.NEVER;
  });

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
