import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { createRequiredTextSchema } from '../common';

const DEFAULT_COUNTRY = 'US';
const DEFAULT_CALLING_CODE = '1';
const MAX_PHONE_LENGTH = 40;

/** Returns the E.164 form, or null. A number without a country code is read as North American. */
export function parsePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  // E.164 cannot hold an extension.
  if (!phone || phone.ext) return null;
  // Length alone would accept another country's ten-digit national number as North American.
  const isAccepted = text.includes('+') ? phone.isPossible() : phone.isValid();
  return isAccepted ? phone.number : null;
}

/** "+13125550142" becomes "(312) 555-0142". Other countries keep their country code. */
export function formatPhone(e164Number: string): string {
  const phone = parsePhoneNumberFromString(e164Number);
  if (!phone) return e164Number;
  // An unknown area code keeps its "+1", without which parsePhone would refuse the result.
  const isNational = phone.countryCallingCode === DEFAULT_CALLING_CODE && phone.isValid();
  return isNational ? phone.formatNational() : phone.formatInternational();
}

function getPhoneErrorMessage(text: string): string {
  return parsePhoneNumberFromString(text, DEFAULT_COUNTRY)?.ext
    ? 'Leave out the extension'
    : 'Enter a full number, such as (312) 555-0142 or +44 20 7946 0958';
}

/** Accepts a number as people type it, and outputs E.164. */
export const phoneSchema = createRequiredTextSchema(
  MAX_PHONE_LENGTH,
  'Enter a phone number',
).transform((text, context) => {
  const phone = parsePhone(text);
  if (phone) return phone;
  context.addIssue(getPhoneErrorMessage(text));
  return z.NEVER;
});
