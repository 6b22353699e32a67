export const LEAD_IMPORT_BATCH_SIZE = 500;

/** The keys are those of a lead import's columnMapping. */
export const LEAD_IMPORT_FIELDS = {
  name: { label: 'Name' },
  lastName: { label: 'Last name' },
  company: { label: 'Company' },
  phone: { label: 'Phone' },
  email: { label: 'Email' },
  siteAddress: { label: 'Site address' },
  source: { label: 'Source' },
  channel: { label: 'Channel' },
  region: { label: 'Region' },
  status: { label: 'Status' },
};
