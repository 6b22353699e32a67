import {
  buildLead,
  buildQuote,
  buildTask,
  openPhone,
  seedCompany,
  seedDocuments,
} from '../helpers/services/index.js';

let phone;

beforeEach(async () => {
  phone = await openPhone(await seedCompany());
});

async function listStepIds(listName) {
  return (await phone.services.tasks.getNextSteps('2026-06-10'))[listName].map(({ id }) => id);
}

test('lists the user’s open quotes that expire within three days or are approved', async () => {
  const quotes = [
    { id: 'expired', status: 'sent', validUntil: '2026-06-09' },
    { id: 'today', status: 'sent', validUntil: '2026-06-10' },
    { id: 'third-day', status: 'sent', validUntil: '2026-06-13' },
    { id: 'fourth-day', status: 'sent', validUntil: '2026-06-14' },
    { id: 'superseded', status: 'sent', validUntil: '2026-06-11', supersededBy: { id: 'today' } },
    { id: 'colleague', status: 'sent', validUntil: '2026-06-11', ownerId: 'user-2' },
    { id: 'approved', status: 'approved', validUntil: '2026-07-01' },
    {
      id: 'other-version-ordered',
      status: 'approved',
      validUntil: '2026-07-01',
      confirmedOrderId: 'order-1',
    },
  ];
  await seedDocuments(
    'Quote',
    quotes.map((fields) => buildQuote(fields)),
  );

  expect(await listStepIds('quotes')).toEqual(['today', 'third-day', 'approved']);
});

test('lists the new leads with no open task, beyond the first page', async () => {
  const scheduledLeads = Array.from({ length: 26 }, (_, index) =>
    buildLead({ id: `lead-${index}`, status: 'new' }),
  );
  const otherLeads = [
    buildLead({ id: 'oldest', status: 'new', updatedAt: new Date(0) }),
    buildLead({ id: 'contacted', status: 'contacted' }),
  ];
  await seedDocuments('Lead', [...scheduledLeads, ...otherLeads]);
  await seedDocuments('Task', [
    ...scheduledLeads.map(({ id }) => buildTask({ id, leadId: id })),
    buildTask({ id: 'done', leadId: 'oldest', done: true, doneAt: new Date() }),
  ]);

  expect(await listStepIds('leads')).toEqual(['oldest']);
});
