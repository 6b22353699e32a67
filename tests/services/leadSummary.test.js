import {
  buildActivity,
  buildQuote,
  buildTask,
  findDocument,
  listDocuments,
  openPhone,
  seedCompany,
  seedDocuments,
} from '../helpers/services/index.js';

const LEAD_KEY = { leadId: 'lead-1', ownerId: 'user-1' };
const EARLIER_TIME = Date.parse('2024-06-01');

let phone;

beforeEach(async () => {
  phone = await openPhone(await seedCompany());
});

const getOpenRecords = () => phone.services.leads.getOpenRecords({ ...LEAD_KEY, currentDate: '2024-06-01' });
const getLead = () => phone.services.leads.getLead(LEAD_KEY);

async function saveLead(values) {
  await phone.runMutation('saveLead', { id: 'lead-1', record: await getLead(), values }).unwrap();
  return findDocument('Lead/lead-1');
}

describe('a lead’s last contact', () => {
  beforeEach(() => seedDocuments('Activity', [buildActivity({ at: new Date(EARLIER_TIME) })]));

  function logCall(at) {
    const values = { leadId: 'lead-1', type: 'call', at, notes: '', outcome: null };
    return phone.runMutation('saveActivity', { id: 'call', record: null, values }).unwrap();
  }

  test('is a call that has just been logged, without a query', async () => {
    const { at } = await logCall(Date.now());

    expect(phone.proxy.countRequests(/runQuery/)).toBe(0);
    expect(await getLead()).toMatchObject({ lastContactAt: at, version: 1 });
  });

  test.each(['2024-01-01', '2099-01-01'])('ignores a call dated %s', async (date) => {
    await logCall(Date.parse(date));

    expect((await getLead()).lastContactAt).toBe(EARLIER_TIME);
  });

  test('returns to the earlier activity when the latest is deleted', async () => {
    await phone.runMutation('deleteActivity', await logCall(Date.now())).unwrap();

    expect((await getLead()).lastContactAt).toBe(EARLIER_TIME);
  });
});

test('a lost lead stores its reason and time', async () => {
  expect(await saveLead({ status: 'lost', lossReason: 'No response' })).toMatchObject({
    lossReason: 'No response',
    lostAt: expect.anything(),
  });
});

test('a reopened lead loses its reason and time', async () => {
  await saveLead({ status: 'lost', lossReason: 'No response' });

  expect(await saveLead({ status: 'contacted' })).toMatchObject({ lossReason: null, lostAt: null });
});

test('completing a lead’s tasks leaves another lead’s open', async () => {
  await seedDocuments('Task', [
    buildTask(),
    buildTask({ id: 'task-2' }),
    buildTask({ id: 'task-3', leadId: 'lead-2' }),
  ]);

  await phone.runMutation('completeLeadTasks', (await getOpenRecords()).tasks).unwrap();

  expect((await listDocuments('Task')).map(({ done }) => done)).toEqual([true, true, false]);
});

test('a lead’s open records leave out approved, expired and superseded quotes', async () => {
  await seedDocuments('Quote', [
    buildQuote({ id: 'sent', status: 'sent' }),
    buildQuote({ id: 'approved', status: 'approved' }),
    buildQuote({ id: 'expired', status: 'sent', validUntil: '2024-05-31' }),
    buildQuote({ id: 'superseded', status: 'sent', supersededBy: { id: 'sent' } }),
  ]);

  expect((await getOpenRecords()).quotes).toMatchObject([{ id: 'sent' }]);
});

test('a lead’s tasks are paged from the most overdue to the oldest completed', async () => {
  const dueTimes = Array.from({ length: 30 }, (_, index) => index + 1);
  const buildTasks = (done) =>
    dueTimes.map((time) => buildTask({ id: `${done}-${time}`, done, dueAt: new Date(time) }));
  await seedDocuments('Task', [...buildTasks(false), ...buildTasks(true)]);
  const listPage = (cursor) =>
    phone.services.leads.listLeadRecords({ ...LEAD_KEY, collectionName: 'Task', cursor });

  const firstPage = await listPage(null);
  const secondPage = await listPage(firstPage.nextCursor);
  const lastPage = await listPage(secondPage.nextCursor);

  const tasks = [firstPage, secondPage, lastPage].flatMap(({ items }) => items);
  expect(tasks.map(({ dueAt }) => dueAt)).toEqual([...dueTimes, ...dueTimes.toReversed()]);
});
