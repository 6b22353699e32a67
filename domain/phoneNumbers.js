import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns the E.164 form of text, or null if it is not a phone number. phoneCountry reads national formats. */
export function normalizePhoneNumber(text, phoneCountry) {
  const phoneNumber = parsePhoneNumberFromString(text, phoneCountry ?? undefined);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

export function formatPhoneNumber(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Returns the digit strings that people search a number by: in full, without the country code, and its ending. */
export function listPhoneSearchTexts(phone) {
  return [phone, parsePhoneNumberFromString(phone)?.nationalNumber, phone.slice(-5), phone.slice(-4)];
}
