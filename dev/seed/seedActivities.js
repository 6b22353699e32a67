import { DEMO_ACTIVITIES_BY_LEAD } from './demoActivities.js';
import { getRelativeDateTime } from './relativeDates.js';
import { writeDocuments } from './writeDocuments.js';

function buildActivities(lead) {
  const rows = DEMO_ACTIVITIES_BY_LEAD[lead.id] ?? [];
  return rows.map(([type, dayOffset, time, notes, outcome = null], index) => ({
    id: `${lead.id}-activity-${index + 1}`,
    ownerId: lead.ownerId,
    leadId: lead.id,
    type,
    at: getRelativeDateTime(dayOffset, time),
    notes,
    outcome,
    version: 1,
  }));
}

export function seedActivities({ firestore }, leads) {
  return writeDocuments(firestore, 'Activity', leads.flatMap(buildActivities));
}
