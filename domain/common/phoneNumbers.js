import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns the E.164 form of text, or null if it is not a phone number. phoneCountry reads national formats. */
export function normalizePhoneNumber(text, phoneCountry) {
  const phoneNumber = parsePhoneNumberFromString(text, phoneCountry ?? undefined);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

export function formatPhoneNumber(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Returns the digit strings that people search a number by: international, national, and its ending. */
export function listPhoneSearchTexts(phone) {
  const phoneNumber = parsePhoneNumberFromString(phone);
  const digitsWithTrunkPrefix = phoneNumber?.formatNational().replace(/\D/g, '');
  return [phone, phoneNumber?.nationalNumber, digitsWithTrunkPrefix, phone.slice(-5), phone.slice(-4)];
}
