import { omitFields } from '../../domain/common/changes.js';
import { api } from '../../store/api.js';
import {
  buildActivity,
  buildAttachment,
  buildLead,
  buildTask,
  openPhone,
  seedCompany,
  seedDocuments,
} from '../helpers/services/index.js';

const LEAD_KEY = { leadId: 'lead-1', ownerId: 'user-1' };
const TIMELINE_KEY = { ...LEAD_KEY, collectionName: 'Activity' };
const TASK_TAB_KEY = { ...LEAD_KEY, collectionName: 'Task' };
const LEAD_LIST_KEY = { ownerId: 'user-1', searchText: '', includesNextTask: true };
const END_TIME = Date.parse('2100-01-01');

let phone;

beforeEach(async () => {
  phone = await openPhone(await seedCompany());
});

const buildRecords = (count, buildRecord) =>
  Array.from({ length: count }, (_, index) => buildRecord(index + 1));
const listIds = (records) => records.map(({ id }) => id);
const listCachedItems = async (name, argument) => (await phone.getCachedData(name, argument)).pages[0].items;
const countRequests = () => phone.proxy.countRequests(/./);

function seedTasks(count) {
  const buildNumberedTask = (number) =>
    buildTask({ id: `task-${number}`, dueAt: new Date(Date.UTC(2099, 0, number)) });
  return seedDocuments('Task', buildRecords(count, buildNumberedTask));
}

test('a new lead is listed before the list has reloaded', async () => {
  await phone.runQuery('listLeads', LEAD_LIST_KEY);
  const values = omitFields(buildLead(), ['id']);

  await phone.runMutation('saveLead', { id: 'lead-2', record: null, values }).unwrap();

  const { data } = api.endpoints.listLeads.select(LEAD_LIST_KEY)(phone.store.getState());
  expect(listIds(data.pages[0].items)).toEqual(['lead-2', 'lead-1']);
});

describe('with every task query subscribed', () => {
  beforeEach(async () => {
    await seedTasks(4);
    await Promise.all([
      phone.runQuery('getLead', LEAD_KEY),
      phone.runQuery('listLeads', LEAD_LIST_KEY),
      phone.runQuery('listLeadRecords', TASK_TAB_KEY),
      phone.runQuery('listOpenTasks'),
      phone.runQuery('listFutureTasks'),
      phone.runQuery('countDueTasks', END_TIME),
    ]);
  });

  async function completeNextTask() {
    const { nextTask: record } = await phone.getCachedData('getLead', LEAD_KEY);
    return phone.runMutation('saveTask', { id: record.id, record, values: { done: true } }).unwrap();
  }

  test('completing a task sends only its commit and the token refresh', async () => {
    const earlierCount = countRequests();

    await completeNextTask();

    await phone.getCachedData('getLead', LEAD_KEY);
    expect(countRequests() - earlierCount).toBeLessThanOrEqual(2);
  });

  test('completing a task updates each of them', async () => {
    await completeNextTask();

    expect((await phone.getCachedData('getLead', LEAD_KEY)).nextTask.id).toBe('task-2');
    expect(await listCachedItems('listLeads', LEAD_LIST_KEY)).toMatchObject([{ nextTask: { id: 'task-2' } }]);
    expect((await listCachedItems('listLeadRecords', TASK_TAB_KEY))[0]).toMatchObject({
      id: 'task-1',
      done: true,
    });
    expect(await listCachedItems('listOpenTasks')).toMatchObject([
      { id: 'task-1', done: true },
      { id: 'task-2' },
      { id: 'task-3' },
      { id: 'task-4' },
    ]);
    expect(listIds(await phone.getCachedData('listFutureTasks'))).toEqual(['task-2', 'task-3', 'task-4']);
    expect(await phone.getCachedData('countDueTasks', END_TIME)).toBe(3);
  });

  test('reopening a task restores its position and the due count', async () => {
    const record = await completeNextTask();

    await phone.runMutation('saveTask', { id: record.id, record, values: { done: false } }).unwrap();

    expect((await listCachedItems('listOpenTasks'))[0].id).toBe('task-1');
    expect(await phone.getCachedData('countDueTasks', END_TIME)).toBe(4);
  });

  test('completing all of a lead’s loaded tasks loads the next', async () => {
    await completeNextTask();
    await completeNextTask();
    await completeNextTask();

    expect((await phone.getCachedData('getLead', LEAD_KEY)).nextTask.id).toBe('task-4');
  });
});

test('a quote’s cached follow-ups gain a new one, and match the stored ones', async () => {
  await seedTasks(1);
  await phone.runQuery('listQuoteTasks', 'quote-1').unwrap();
  const values = { leadId: 'lead-1', leadName: 'Banyan', quoteId: 'quote-1', title: 'Follow up', dueAt: 0 };

  await phone.runMutation('saveTask', { id: 'follow-up', record: null, values }).unwrap();

  expect(listIds(await phone.getCachedData('listQuoteTasks', 'quote-1'))).toEqual(['follow-up']);
  expect(listIds(await phone.services.tasks.listQuoteTasks('quote-1'))).toEqual(['follow-up']);
});

describe('a lead with 40 open tasks', () => {
  beforeEach(() => seedTasks(40));

  test('is read with the earliest three', async () => {
    const { nextTask, laterTasks } = await phone.services.leads.getLead(LEAD_KEY);

    expect(listIds([nextTask, ...laterTasks])).toEqual(['task-1', 'task-2', 'task-3']);
  });

  test('does not hide another lead’s later task in the list', async () => {
    await seedDocuments('Lead', [buildLead({ id: 'lead-2', updatedAt: new Date(0) })]);
    await seedDocuments('Task', [buildTask({ id: 'later-task', leadId: 'lead-2' })]);

    const { items } = await phone.services.leads.listLeads(LEAD_LIST_KEY);

    expect(items).toMatchObject([{ nextTask: { id: 'task-1' } }, { nextTask: { id: 'later-task' } }]);
  });
});

describe('the timeline', () => {
  async function openTimeline(attachmentCount) {
    const buildFile = (number) =>
      buildAttachment({ id: `file-${number}`, parentType: 'activity', parentId: 'activity-1' });
    await seedDocuments('Activity', [buildActivity({ at: new Date(1000) })]);
    await seedDocuments('Attachment', buildRecords(attachmentCount, buildFile));
    return (await phone.runQuery('listLeadRecords', TIMELINE_KEY).unwrap()).pages[0].items[0];
  }

  test('includes 25 attachments', async () => {
    expect((await openTimeline(25)).attachments).toHaveLength(25);
  });

  test('leaves 26 attachments to be read in pages', async () => {
    const activity = await openTimeline(26);

    const page = await phone.services.leads.listActivityAttachments({
      activityId: activity.id,
      ownerId: 'user-1',
    });

    expect(activity).not.toHaveProperty('attachments');
    expect(page.items).toHaveLength(10);
  });

  test('shows an edited activity with its attachments, without a query', async () => {
    const record = await openTimeline(1);
    const queryCount = phone.proxy.countRequests(/runQuery/);

    await phone.runMutation('saveActivity', { id: record.id, record, values: { outcome: 'Won' } }).unwrap();

    expect(await listCachedItems('listLeadRecords', TIMELINE_KEY)).toMatchObject([
      { outcome: 'Won', attachments: [{ id: 'file-1' }] },
    ]);
    expect(phone.proxy.countRequests(/runQuery/)).toBe(queryCount);
  });
});
