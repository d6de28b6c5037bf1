import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns `{url, text}` for the first valid number in the station's phone field, or null. */
export function getDialablePhone({ phone, countryCode }) {
  const number = (phone ?? '')
    .split(/[;,]/)
    .map((text) => parsePhoneNumberFromString(text, countryCode))
    .find((parsedNumber) => parsedNumber?.isValid());
  return number ? { url: `tel:${number.number}`, text: number.formatNational() } : null;
}
