import { buildLeadSearchTokens } from '../../domain/common/searchTokens.js';
import { DEMO_LEADS_BY_LOGIN } from './demoLeads.js';
import { getRelativeInstant } from './relativeDates.js';
import { TEST_LOGINS } from './testLogins.js';
import { writeDocuments } from './writeDocuments.js';

const FIRST_PHONE_SUFFIX = 11;

export function buildLead({ ageDays, lostAfterDays, ...fields }, index) {
  const createdAt = getRelativeInstant(-ageDays);
  const lead = {
    company: null,
    siteAddress: null,
    phone: `+9190000000${FIRST_PHONE_SUFFIX + index}`,
    email: `${fields.id}@example.com`,
    lossReason: null,
    lostAt: lostAfterDays ? getRelativeInstant(lostAfterDays - ageDays) : null,
    openQuotes: {},
    version: 1,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
  return { ...lead, searchTokens: buildLeadSearchTokens(lead) };
}

/** Returns the saved leads. */
export async function seedLeads({ firestore }) {
  const leads = Object.entries(DEMO_LEADS_BY_LOGIN)
    .flatMap(([login, demoLeads]) => demoLeads.map((lead) => ({ ...lead, ownerId: TEST_LOGINS[login].uid })))
    .map(buildLead);
  await writeDocuments(firestore, 'Lead', leads);
  return leads;
}
