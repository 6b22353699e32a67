import { getCountry } from 'countries-and-timezones';
import { AREA_UNIT_LABELS } from '../../domain/quotes/area.js';
import { formatPresetSummary } from '../../domain/quotes/extras.js';
import { formatSampleNumber } from './RegionalFields.js';

function formatPresets(presets, { locale }) {
  return presets.map((preset) => `${preset.name}: ${formatPresetSummary(preset, locale)}`).join('\n');
}

/** How the conflict sheet shows each company setting. */
export const COMPANY_CONFLICT_FIELDS = {
  logoUrl: { label: 'Logo', formatValue: () => 'A new logo' },
  name: { label: 'Company name' },
  address: { label: 'Address' },
  phone: { label: 'Phone' },
  email: { label: 'Email' },
  taxId: { label: 'Tax ID' },
  phoneCountry: { label: 'Country', formatValue: (countryCode) => getCountry(countryCode)?.name },
  timeZone: { label: 'Time zone' },
  locale: { label: 'Numbers', formatValue: formatSampleNumber },
  areaUnit: { label: 'Area unit', formatValue: (areaUnit) => AREA_UNIT_LABELS[areaUnit] },
  defaultValidityDays: { label: 'Valid for', formatValue: (dayCount) => `${dayCount} days` },
  taxLabel: { label: 'Tax name' },
  taxRatePct: { label: 'Tax rate', formatValue: (ratePct) => `${ratePct}%` },
  isRoundOffEnabled: { label: 'Round to whole amounts' },
  extraPresets: { label: 'Preset items', formatValue: formatPresets },
  taxNote: { label: 'Tax note' },
  quoteTerms: { label: 'Terms' },
  bankDetails: { label: 'Bank details' },
  regions: { label: 'Regions' },
  channels: { label: 'Channels' },
  leadSources: { label: 'Lead sources' },
  lossReasons: { label: 'Reasons for losing' },
};
