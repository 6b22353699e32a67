import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { AREA_UNIT_LABELS, convertAreaFromM2 } from '../quotes/area.js';
import { BYTES_PER_MEGABYTE } from './limits.js';

const DAY_LABELS_BY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// Constructing an Intl.NumberFormat costs far more than formatting with it.
const numberFormatCache = new Map();

function getNumberFormat(locale, options) {
  const cacheKey = JSON.stringify([locale, options]);
  if (!numberFormatCache.has(cacheKey)) {
    numberFormatCache.set(cacheKey, new Intl.NumberFormat(locale, options));
  }
  return numberFormatCache.get(cacheKey);
}

export function formatNumber(value, locale, maximumFractionDigits = 2) {
  return getNumberFormat(locale, { maximumFractionDigits }).format(Number(value));
}

export function formatCurrency(amount, currency, locale, fractionDigitCount = 2) {
  return getNumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(Number(amount));
}

/** Like formatCurrency, but a whole amount has no fraction digits. */
export function formatPrice(amount, currency, locale) {
  return formatCurrency(amount, currency, locale, Number.isInteger(Number(amount)) ? 0 : 2);
}

export function formatPercent(percentage, locale) {
  return `${formatNumber(percentage, locale)}%`;
}

export function formatArea(areaM2, areaUnit, locale) {
  return `${formatNumber(convertAreaFromM2(areaM2, areaUnit), locale)} ${AREA_UNIT_LABELS[areaUnit]}`;
}

/** product is undefined until the catalogue loads. */
export function formatProductName(product) {
  return product?.name ?? 'Loading product…';
}

export function formatTileSize({ w, h }) {
  return `${w} × ${h} mm`;
}

/** Names what tells the products of one design apart. */
export function formatTileVariant({ sizeMm: { w, h }, finish }) {
  return joinDetails(`${w} × ${h}`, finish);
}

export function formatCalendarDate(calendarDate, pattern = 'd MMM yyyy') {
  return format(parseISO(calendarDate), pattern);
}

/** Formats an instant's day in the device's time zone. */
export function formatRelativeDay(instant, currentTime) {
  const dayLabel = DAY_LABELS_BY_OFFSET[differenceInCalendarDays(instant, currentTime)];
  return dayLabel ?? format(instant, isSameYear(instant, currentTime) ? 'd MMM' : 'd MMM yyyy');
}

export function formatTime(instant) {
  return format(instant, 'h:mm aaa').replace(':00', '');
}

/** Rounds up, so a file just past a limit never reads as equal to it. */
export function formatFileSize(sizeBytes) {
  if (sizeBytes < BYTES_PER_MEGABYTE) return `${Math.ceil(sizeBytes / 1024)} KB`;
  return `${Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10} MB`;
}

export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
