export const LEAD_STATUS_LABELS = {
  new: 'New',
  contacted: 'Contacted',
  qualified: 'Qualified',
  won: 'Won',
  lost: 'Lost',
};

export const ACTIVITY_TYPE_LABELS = { call: 'Call', meeting: 'Meeting', site_visit: 'Site visit' };

const DIRECTIONS_URL_PREFIXES = { ios: 'maps://?daddr=', android: 'geo:0,0?q=' };

/** Returns the URLs that open the phone's own apps for lead. A URL is null when its field is. */
export function buildContactUrls({ phone, email, siteAddress }, platform) {
  const directionsPrefix = DIRECTIONS_URL_PREFIXES[platform];

  return {
    call: phone && `tel:${phone}`,
    whatsApp: phone && `https://wa.me/${phone.replace(/\D/g, '')}`,
    email: email && `mailto:${encodeURIComponent(email).replace('%40', '@')}`,
    directions: siteAddress && `${directionsPrefix}${encodeURIComponent(siteAddress)}`,
  };
}
