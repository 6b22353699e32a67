import { DEMO_TASKS_BY_LEAD } from './demoTasks.js';
import { getRelativeDateTime } from './relativeDates.js';
import { writeDocuments } from './writeDocuments.js';

function buildTasks(lead) {
  const rows = DEMO_TASKS_BY_LEAD[lead.id] ?? [];
  return rows.map(([status, dayOffset, time, title], index) => {
    const dueAt = getRelativeDateTime(dayOffset, time);
    const done = status === 'done';
    return {
      id: `${lead.id}-task-${index + 1}`,
      ownerId: lead.ownerId,
      leadId: lead.id,
      leadName: lead.name,
      quoteId: null,
      title,
      dueAt,
      done,
      doneAt: done ? dueAt : null,
      version: 1,
    };
  });
}

export function seedTasks({ firestore }, leads) {
  return writeDocuments(firestore, 'Task', leads.flatMap(buildTasks));
}
