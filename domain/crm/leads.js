import { splitPhoneNumber } from '../common/phoneNumbers.js';

export const LEAD_STATUS_LABELS = {
  new: 'New',
  contacted: 'Contacted',
  qualified: 'Qualified',
  won: 'Won',
  lost: 'Lost',
};

export const COMMON_CALL_OUTCOMES = [
  'No answer',
  'Call back later',
  'Wants a quote',
  'Wants samples',
  'Visit agreed',
  'Not interested',
];

export const ACTIVITY_TYPE_LABELS = { call: 'Call', meeting: 'Meeting', site_visit: 'Site visit' };

const DIRECTIONS_URL_PREFIXES = { ios: 'maps://?daddr=', android: 'geo:0,0?q=' };

/** phone may be null, and text is optional. */
export function buildWhatsAppUrl(phone, text) {
  const digits = splitPhoneNumber(phone ?? '').number.replace(/\D/g, '');
  return `https://wa.me/${digits}${text ? `?text=${encodeURIComponent(text)}` : ''}`;
}

/** Returns the URLs that open the phone's own apps for lead. A URL is null when its field is. */
export function buildContactUrls({ phone, email, siteAddress }, platform) {
  const directionsPrefix = DIRECTIONS_URL_PREFIXES[platform];
  const { number, extension } = splitPhoneNumber(phone ?? '');

  return {
    // A comma makes the dialer pause before the extension.
    call: phone && (extension ? `tel:${number},${extension}` : `tel:${number}`),
    whatsApp: phone && buildWhatsAppUrl(phone),
    email: email && `mailto:${encodeURIComponent(email).replace('%40', '@')}`,
    directions: siteAddress && `${directionsPrefix}${encodeURIComponent(siteAddress)}`,
  };
}
