import { parseDigits, parsePhoneNumberFromString } from "libphonenumber-js/min";

export interface DialableNumber {
  number: string;
  extension: string | undefined;
}

// The parser needs a country to accept a number without "+". The result does not depend on it.
const PLACEHOLDER_COUNTRY = "US";
// A number that starts with 0 may hold an international call prefix, and so be longer.
const NATIONAL_NUMBER_PATTERN = /^(0\d{5,16}|\d{6,12})$/;

/**
 * Returns undefined unless `text` holds exactly one number. A number without a country code keeps
 * its digits, because the phone's region setting does not tell which country the barn is in.
 */
export function parsePhoneNumber(text: string): DialableNumber | undefined {
  const parsed = parsePhoneNumberFromString(text.normalize("NFKC"), PLACEHOLDER_COUNTRY);
  if (!parsed) return undefined;
  const extension = parsed.ext;
  const allDigits = parseDigits(text);
  const digits = allDigits.slice(0, allDigits.length - (extension?.length ?? 0));
  if (!digits.endsWith(parsed.nationalNumber)) return undefined;
  if (/[+＋]/.test(text))
    return parsed.isPossible() ? { number: parsed.number, extension } : undefined;
  return NATIONAL_NUMBER_PATTERN.test(digits) ? { number: digits, extension } : undefined;
}

export function isPhoneNumber(text: string): boolean {
  return parsePhoneNumber(text) !== undefined;
}
