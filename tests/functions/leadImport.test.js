import {
  callFunction,
  firestore,
  mediaStore,
  resetBackend,
  seedCompanySettings,
  seedDocuments,
  seedUser,
} from '../helpers/backend.js';
import { buildLead } from '../helpers/builders.js';

const SHEET = 'Name,Phone\nRavi Nair,90000 00001';

let user;

async function seedCompany() {
  await resetBackend();
  [user] = await Promise.all([seedUser(), seedCompanySettings()]);
}

function previewFile(content, columnMapping = null) {
  const request = {
    fileName: 'leads.csv',
    fileBase64: Buffer.from(content).toString('base64'),
    columnMapping,
  };
  return callFunction('previewLeadImport', request, user);
}

const applyPreview = ({ changes }) =>
  callFunction('applyLeadImport', { leads: changes.map(({ lead }) => lead) }, user);

async function listOwnLeads() {
  return (await firestore.collection('Lead').where('ownerId', '==', user.id).get()).docs;
}

describe('the preview', () => {
  beforeAll(seedCompany);

  test.each([
    [
      'Expo visitors\n\nS.No;Customer Name;Mobile No.\n1;Ravi;9000000001',
      { name: 'Ravi', phone: '+919000000001' },
    ],
    [
      'First name,Last name,E-mail address\nRavi,Nair,Ravi@Example.com',
      { name: 'Ravi Nair', email: 'ravi@example.com' },
    ],
    ['Name,Contact\nRavi,919000000001', { phone: '+919000000001' }],
    ['Name,Phone\nRavi,"9,000,000,001.00"', { phone: '+919000000001' }],
    ['Name,Phone,Email\nRavi,-,N/A', { phone: null, email: null }],
    ['Name,Company\n,Lotus Hotels', { name: 'Lotus Hotels' }],
    ['Name,Source,Status\nRavi,WALK IN,won', { source: 'Walk-in', status: 'won', region: 'West' }],
  ])('reads %j', async (content, lead) => {
    expect(await previewFile(content)).toMatchObject({ changes: [{ lead }], errors: [], warnings: [] });
  });

  test.each([
    ['errors', 'Name,Phone\nRavi,9.00E+09', 'has lost digits'],
    ['errors', 'Name,Phone\nRavi,9000', 'Phone “9000”: Enter a full phone number'],
    ['errors', 'Name,Phone\nRavi,#REF!', 'a formula that failed'],
    ['errors', 'Name,Phone\n,9000000001', 'no name or company'],
    ['errors', 'Who,Phone\nRavi,9000000001', 'No column has the names'],
    ['warnings', 'Name,Phone\nRavi,9000000001 / 9000000002', 'Only the first is imported'],
    ['warnings', 'Name,Status\nRavi,Hot', 'Status “Hot” is imported as New'],
    ['warnings', 'Farah\nRavi', 'Row 1 was read as headings'],
    ['warnings', 'Name,Phone,Notes\nRavi,,Call on Monday', 'aren’t imported: Notes'],
  ])('has %s for %j', async (listName, content, text) => {
    expect((await previewFile(content))[listName]).toMatchObject([
      { message: expect.stringContaining(text) },
    ]);
  });

  test('follows a corrected column', async () => {
    const content = 'Who,Phone\nRavi,9000000001';
    const { columnMapping } = await previewFile(content);

    expect((await previewFile(content, { ...columnMapping, name: 0 })).changes).toMatchObject([
      { name: 'Ravi' },
    ]);
  });
});

describe('an import', () => {
  beforeEach(seedCompany);

  test('flags a phone that the user’s lead or an earlier row has, but not a colleague’s', async () => {
    await seedDocuments('Lead', [
      buildLead({ phone: '+919000000001' }),
      buildLead({ id: 'lead-2', ownerId: 'user-2', phone: '+919000000002' }),
    ]);

    const { changes } = await previewFile(`${SHEET}\nMeera,090000 00002\nKabir,+91 90000-00002`);

    expect(changes.map(({ isDuplicate }) => isDuplicate)).toEqual([true, false, true]);
  });

  test('adds nothing when its request is repeated', async () => {
    const preview = await previewFile(SHEET);

    expect([await applyPreview(preview), await applyPreview(preview)]).toEqual([
      { addedCount: 1 },
      { addedCount: 0 },
    ]);
  });

  test('finds nothing new in the same file after its lead was edited', async () => {
    await applyPreview(await previewFile(SHEET));
    const [{ ref }] = await listOwnLeads();
    await ref.update({ name: 'Ravi K. Nair', phone: null });

    expect(await previewFile(SHEET)).toMatchObject({ changes: [], unchangedCount: 1 });
  });

  test('refuses a lead that names an owner', async () => {
    const [{ lead }] = (await previewFile(SHEET)).changes;

    await expect(applyPreview({ changes: [{ lead: { ...lead, ownerId: 'user-2' } }] })).rejects.toMatchObject(
      { code: 'invalid-argument' },
    );
  });

  test('of a colleague’s export gives the user the same lead, with every stored field', async () => {
    const fields = {
      name: 'Total Interiors',
      company: '=Banyan',
      phone: '+912223456789 ext. 12',
      email: 'banyan@example.com',
      siteAddress: '4 Lake Road, Pune',
      source: 'Referral',
      channel: 'Architect',
      region: 'South',
      status: 'qualified',
    };
    const [colleague] = await Promise.all([
      seedUser({ id: 'user-2' }),
      seedDocuments('Lead', [buildLead({ ...fields, ownerId: 'user-2' })]),
    ]);
    const { url } = await callFunction('exportLeads', { ownerId: 'user-2' }, colleague);
    const preview = await previewFile((await mediaStore.get(url)).bytes);

    await applyPreview(preview);

    const [snapshot] = await listOwnLeads();
    expect(preview).toMatchObject({ errors: [], warnings: [] });
    expect(snapshot.data()).toMatchObject(fields);
    expect(['id', ...Object.keys(snapshot.data())].sort()).toEqual(Object.keys(buildLead()).sort());
  });
});
