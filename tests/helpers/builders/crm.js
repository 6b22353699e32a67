import { buildLeadSearchTokens } from '../../../domain/common/searchTokens.js';
import { buildAttachmentPath } from '../../../domain/media/mediaPaths.js';

export function buildLead(overrides = {}) {
  const lead = {
    id: 'lead-1',
    ownerId: 'user-1',
    name: 'Banyan Design Studio',
    company: null,
    phone: null,
    email: null,
    siteAddress: null,
    source: 'Referral',
    channel: 'Architect',
    region: 'West',
    status: 'new',
    lossReason: null,
    lostAt: overrides.status === 'lost' ? new Date() : null,
    lastContactAt: null,
    openQuotes: {},
    version: 1,
    createdAt: new Date(),
    updatedAt: new Date(),
    ...overrides,
  };
  return { searchTokens: buildLeadSearchTokens(lead), ...lead };
}

export function buildActivity(overrides = {}) {
  return {
    id: 'activity-1',
    ownerId: 'user-1',
    leadId: 'lead-1',
    type: 'call',
    at: new Date(),
    notes: 'Budget agreed for three rooms.',
    outcome: null,
    version: 1,
    ...overrides,
  };
}

/** doneAt follows from done unless overridden. */
export function buildTask({ done = false, ...overrides } = {}) {
  return {
    id: 'task-1',
    ownerId: 'user-1',
    leadId: 'lead-1',
    leadName: 'Banyan Design Studio',
    quoteId: null,
    title: 'Drop off the zellige sample',
    dueAt: new Date('2099-06-15T10:30:00Z'),
    done,
    doneAt: done ? new Date() : null,
    version: 1,
    ...overrides,
  };
}

/** url follows from ownerId and id, and parentId from leadId, unless overridden. */
export function buildAttachment(overrides = {}) {
  const attachment = {
    id: 'attachment-1',
    ownerId: 'user-1',
    leadId: 'lead-1',
    parentType: 'lead',
    kind: 'document',
    fileName: 'Floor plan.pdf',
    sizeBytes: 2048,
    uploadedAt: new Date(),
    ...overrides,
  };
  const url = buildAttachmentPath(attachment.ownerId, attachment.id);
  return { url, parentId: attachment.leadId, ...attachment };
}
