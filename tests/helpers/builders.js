// Each builder returns a record with its id. The default IDs refer to each other, and timestamps are Dates.
export * from './builders/catalogue.js';
export * from './builders/company.js';
export * from './builders/crm.js';
export * from './builders/sales.js';
