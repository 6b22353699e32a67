// A stored phone is an E.164 number with an optional extension: '+912223456789 ext. 12'.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { foldText } from './textInput.js';

const EXTENSION_SEPARATOR = ' ext. ';
const MIN_SEARCH_DIGIT_COUNT = 3;

function parsePhoneNumber(text, phoneCountry) {
  return parsePhoneNumberFromString(foldText(text).trim(), phoneCountry ?? undefined);
}

/** Returns the stored form of text, or null if it is not a phone number. phoneCountry reads national formats. */
export function normalizePhoneNumber(text, phoneCountry) {
  const phoneNumber = parsePhoneNumber(text, phoneCountry);
  if (!phoneNumber?.isPossible()) return null;
  return phoneNumber.ext ? phoneNumber.number + EXTENSION_SEPARATOR + phoneNumber.ext : phoneNumber.number;
}

/** Returns why text cannot be stored as a phone, in the user's words, or null. */
export function validatePhoneNumber(text, phoneCountry) {
  if (normalizePhoneNumber(text, phoneCountry) !== null) return null;
  const lacksCountry = !phoneCountry && !foldText(text).includes('+');
  return lacksCountry ? 'Start with + and the country code' : 'Enter a full phone number';
}

/** A number outside its country's numbering plan is only warned about, because the library's plans can be outdated. */
export function findPhoneWarning(text, phoneCountry) {
  const phoneNumber = parsePhoneNumber(text, phoneCountry);
  return phoneNumber?.isPossible() && !phoneNumber.isValid()
    ? 'Check this number: it may have a digit too few or too many.'
    : null;
}

/** Returns { number, extension } of a stored phone. extension is null if it has none. */
export function splitPhoneNumber(phone) {
  const [number, extension = null] = phone.split(EXTENSION_SEPARATOR);
  return { number, extension };
}

export function formatPhoneNumber(phone) {
  return parsePhoneNumber(phone)?.formatInternational() ?? phone;
}

/** Returns the digit strings that people search a number by: international, national, and each ending. */
export function listPhoneSearchTexts(phone) {
  const { number } = splitPhoneNumber(phone);
  const digits = number.replace(/\D/g, '');
  const digitsWithTrunkPrefix = parsePhoneNumber(number)?.formatNational().replace(/\D/g, '');
  const endings = [...digits].map((_, index) => digits.slice(index));
  return [
    `00${digits}`,
    digitsWithTrunkPrefix,
    ...endings.filter(({ length }) => length >= MIN_SEARCH_DIGIT_COUNT),
  ];
}
