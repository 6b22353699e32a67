import { COMPANY_SETTINGS_PATH, DEFAULT_COMPANY_SETTINGS } from '../../domain/company/companySettings.js';
import { saveCompanyLogo } from '../../functions/company/saveCompanyLogo.js';
import { renderDemoCompanyLogo } from '../branding/demoCompanyLogo.js';
import { DEMO_TIME_ZONE } from './relativeDates.js';

const EXTRA_PRESETS = [
  {
    id: 'adhesive',
    name: 'Tile adhesive',
    unit: 'bags',
    rate: '420.00',
    coverage: { area: '4.5', unit: 'm2' },
  },
  { id: 'grout', name: 'Grout', unit: 'kg', rate: '90.00', coverage: { area: '6', unit: 'm2' } },
  { id: 'freight', name: 'Freight', unit: '', rate: '3500.00', coverage: null },
].map((preset) => ({ ...preset, currency: 'INR' }));

/** Each quote copies these settings. */
export const DEMO_TAX_FIELDS = { taxLabel: 'GST', taxRatePct: '18', isRoundOffEnabled: true };

const DEMO_COMPANY = {
  ...DEFAULT_COMPANY_SETTINGS,
  name: 'Aravali Surfaces',
  address: 'Plot 42, Sukher Industrial Area\nUdaipur, Rajasthan 313001',
  phone: '+91 90000 00000',
  email: 'sales@aravali.example',
  taxId: '08AAAAA0000A1Z5',
  bankDetails:
    'Aravali Surfaces Pvt Ltd\nMewar Mercantile Bank, Udaipur\nAccount 000123456789 · IFSC MEWR0000042',
  quoteTerms: [
    '50% is payable with the order and the balance before dispatch.',
    'Delivery takes 7 to 10 working days. Freight and unloading are extra unless listed.',
    'Tiles are supplied in full boxes. Shade may vary between batches.',
    'Report breakage within 48 hours of delivery. Laid tiles cannot be returned.',
  ].join('\n'),
  taxNote: 'Rates exclude GST. The rate in force on the invoice date applies.',
  ...DEMO_TAX_FIELDS,
  extraPresets: EXTRA_PRESETS,
  locale: 'en-IN',
  timeZone: DEMO_TIME_ZONE,
  phoneCountry: 'IN',
  regions: ['West', 'South', 'North', 'East'],
  channels: ['Architect', 'Dealer', 'Project', 'Retail'],
  leadSources: ['Walk-in', 'Referral', 'Site visit', 'Exhibition', 'Website', 'Instagram'],
};

export async function seedCompany(context) {
  const logoUrl = await saveCompanyLogo(context, await renderDemoCompanyLogo());
  await context.firestore.doc(COMPANY_SETTINGS_PATH).set({ ...DEMO_COMPANY, logoUrl, version: 1 });
}
