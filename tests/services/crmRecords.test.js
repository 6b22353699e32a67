import { linkTasksToQuotes } from '../../migrations/taskQuotes.js';
import {
  buildActivity,
  buildQuote,
  buildTask,
  COMMIT_URL_PATTERN,
  findDocument,
  firestore,
  listDocuments,
  openPhone,
  seedAttachment,
  seedCompany,
  seedDocuments,
} from '../helpers/services/index.js';

const LEAD_KEY = { leadId: 'lead-1', ownerId: 'user-1' };

let phone;
let otherPhone;

beforeEach(async () => {
  const user = await seedCompany();
  [phone, otherPhone] = await Promise.all([openPhone(user), openPhone(user)]);
});

async function seedLeadRecord(collectionName, record) {
  await seedDocuments(collectionName, [record]);
  return (await phone.services.leads.listLeadRecords({ ...LEAD_KEY, collectionName })).items[0];
}

describe('a lead', () => {
  let record;

  beforeEach(async () => {
    record = await phone.services.leads.getLead(LEAD_KEY);
  });

  const saveLead = (savingPhone, values) =>
    savingPhone.runMutation('saveLead', { id: 'lead-1', record, values });

  test('is saved in one request when no copied field changes', async () => {
    const earlierCount = phone.proxy.countRequests(/documents/);

    await saveLead(phone, { siteAddress: '4 Lake Road' }).unwrap();

    expect(phone.proxy.countRequests(/documents/) - earlierCount).toBe(1);
  });

  test('keeps its new company, also for search, after a stale rename', async () => {
    await saveLead(otherPhone, { company: 'Lotus Hotels' }).unwrap();

    await saveLead(phone, { name: 'Meera Shah', company: null }).unwrap();

    expect(await findDocument('Lead/lead-1')).toMatchObject({
      name: 'Meera Shah',
      company: 'Lotus Hotels',
      searchTokens: expect.arrayContaining(['meera', 'lotus']),
    });
  });

  test('stays won when an earlier status change arrives late', async () => {
    const exchange = await phone.proxy.hangRequest(COMMIT_URL_PATTERN, () =>
      saveLead(phone, { status: 'contacted' }),
    );
    await saveLead(phone, { status: 'won' }).unwrap();

    await exchange.deliverResponse();

    expect(await findDocument('Lead/lead-1')).toMatchObject({ status: 'won' });
  });

  test('keeps its new name on a task that a stale phone edits', async () => {
    const task = await seedLeadRecord('Task', buildTask());
    await saveLead(otherPhone, { name: 'Meera Shah' }).unwrap();

    const values = { leadName: task.leadName, title: 'Call back' };
    await phone.runMutation('saveTask', { id: task.id, record: task, values }).unwrap();

    expect(await findDocument('Task/task-1')).toMatchObject({ leadName: 'Meera Shah', title: 'Call back' });
  });
});

describe('a task', () => {
  test('stays completed after a stale edit', async () => {
    const record = await seedLeadRecord('Task', buildTask());
    await otherPhone.runMutation('saveTask', { id: 'task-1', record, values: { done: true } }).unwrap();

    await phone.runMutation('saveTask', { id: 'task-1', record, values: { title: 'Call back' } }).unwrap();

    expect(await findDocument('Task/task-1')).toMatchObject({ title: 'Call back', done: true });
  });

  test.each([
    ['Follow up on Q-2627-0002', 'root-quote'],
    ['Call back', null],
  ])('titled "%s" in format 1 migrates to quoteId %s', async (title, quoteId) => {
    await seedDocuments('Quote', [buildQuote({ number: 'Q-2627-0002', rootQuoteId: 'root-quote' })]);
    await seedDocuments('Task', [{ id: 'task-1', leadId: 'lead-1', title }]);

    await linkTasksToQuotes({ firestore });

    expect(await findDocument('Task/task-1')).toMatchObject({ quoteId });
  });

  test('stays deleted when its creation arrives again', async () => {
    const values = { leadId: 'lead-1', leadName: 'Banyan Design Studio', title: 'Call back', dueAt: 0 };
    const savePromise = phone.runMutation('saveTask', { id: 'task-1', record: null, values });
    const exchange = await phone.proxy.interceptRequest(COMMIT_URL_PATTERN);
    await exchange.deliverResponse();
    await phone.runMutation('deleteTask', await savePromise.unwrap()).unwrap();

    await exchange.repeatRequest();

    expect(await listDocuments('Task')).toEqual([]);
  });
});

describe('an activity with an attachment', () => {
  let record;

  beforeEach(async () => {
    await seedAttachment({ parentType: 'activity', parentId: 'activity-1' });
    record = await seedLeadRecord('Activity', buildActivity());
  });

  test('is deleted with it', async () => {
    await phone.runMutation('deleteActivity', record).unwrap();

    expect(await listDocuments('Activity')).toEqual([]);
    expect(await listDocuments('Attachment')).toEqual([]);
  });

  test('keeps it when a stale deletion is refused', async () => {
    await otherPhone
      .runMutation('saveActivity', { id: record.id, record, values: { outcome: 'Won' } })
      .unwrap();

    const { error } = await phone.runMutation('deleteActivity', record);

    expect(error.code).toBe('conflict');
    expect(await listDocuments('Attachment')).toHaveLength(1);
  });
});
