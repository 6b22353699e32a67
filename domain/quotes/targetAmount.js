// Typing and suggesting the amount that a client pays.
import { Decimal } from '../common/decimal.js';
import { parseDecimalInput } from '../common/decimalInput.js';
import { foldText } from '../common/textInput.js';

const SCALES = [
  { name: 'thousand', pattern: /^(k|thousands?)$/i, factor: 1e3 },
  { name: 'lakh', pattern: /^(l|lacs?|lakhs?)$/i, factor: 1e5, isIndian: true },
  { name: 'million', pattern: /^(mn?|millions?)$/i, factor: 1e6 },
  { name: 'crore', pattern: /^(cr|crores?)$/i, factor: 1e7, isIndian: true },
];
// Multiples of the place value of an amount's second digit.
const ROUNDING_STEPS = ['0.1', '0.5', '1', '2.5', '5'];

/** Parses '250000', '2,50,000', '2.5 lakh' or '250k' into a decimal string. Returns null for other text. */
export function parseAmountInput(text, locale) {
  const [, numberText, scaleText] =
    foldText(text)
      .trim()
      .match(/^([^a-z]*)([a-z]*)$/i) ?? [];
  const number = parseDecimalInput(numberText ?? '', locale);
  if (number === null || scaleText === '') return number;
  const scale = SCALES.find(({ pattern }) => pattern.test(scaleText));
  return scale ? new Decimal(number).times(scale.factor).toFixed() : null;
}

/** A numeric keypad has no letters, so this returns a { label, amount } such as '2.5 lakh' for each scale of text. */
export function listScaledAmounts(text, locale) {
  const number = parseDecimalInput(text, locale);
  if (number === null) return [];
  return SCALES.filter(({ isIndian }) => !isIndian || locale.endsWith('-IN')).map(({ name, factor }) => ({
    label: `${text.trim()} ${name}`,
    amount: new Decimal(number).times(factor).toFixed(),
  }));
}

/** Returns the whole, round amounts at or below amount, from the nearest to the roundest. */
export function listRoundAmounts(amount) {
  const placeValue = new Decimal(10).pow(new Decimal(amount).floor().toFixed().length - 2);
  const roundAmounts = ROUNDING_STEPS.map((step) =>
    new Decimal(amount).toNearest(placeValue.times(step), Decimal.ROUND_DOWN).floor().toFixed(),
  );
  return [...new Set(roundAmounts)];
}
