import { Linking } from 'react-native';
import {
  buildActivity,
  buildLead,
  buildTask,
  buildUser,
  fillFields,
  listDocuments,
  listQueryLimits,
  openCrm,
  openLead,
  pressButton,
  pressElement,
  pressTab,
  readDocument,
  screen,
  seedDocuments,
  waitForTextRemoval,
} from '../helpers/phone/index.js';

const CONTACT_FIELDS = { phone: '+919000000001', email: 'meera@example.com' };

async function searchLeads(searchText, { expectedName, excludedName }) {
  await fillFields({ 'Search leads': searchText });
  await waitForTextRemoval(excludedName);
  return screen.findByText(expectedName);
}

describe('lead list', () => {
  const leads = [
    buildLead({ id: 'lead-1', name: 'Meera Shah', phone: '+919000000001' }),
    buildLead({ id: 'lead-2', name: 'Ravi Iyer', company: 'Lotus Hotels', status: 'won' }),
  ];

  test('searches by name, company and phone', async () => {
    const firstLeadOnly = { expectedName: 'Meera Shah', excludedName: 'Ravi Iyer' };
    const secondLeadOnly = { expectedName: 'Ravi Iyer', excludedName: 'Meera Shah' };
    await openCrm({ leads });
    await screen.findByText('Ravi Iyer');

    expect(await searchLeads('mee', firstLeadOnly)).toBeOnTheScreen();
    expect(await searchLeads('lotus', secondLeadOnly)).toBeOnTheScreen();
    expect(await searchLeads('090000 00001', firstLeadOnly)).toBeOnTheScreen();
  });

  test('filters by status', async () => {
    await openCrm({ leads });
    await screen.findByText('Meera Shah');

    await pressTab('Won');

    await waitForTextRemoval('Meera Shah');
    expect(await screen.findByText('Ravi Iyer')).toBeOnTheScreen();
    expect(screen.queryByText('Meera Shah')).not.toBeOnTheScreen();
  });

  test('reads one page of 5,000 leads, and finds the oldest with one more query', async () => {
    const newerLeads = Array.from({ length: 4999 }, (_, index) =>
      buildLead({ id: `newer-${index}`, name: 'Om' }),
    );
    await openCrm({ leads: [...newerLeads, buildLead({ name: 'Zubin Wadia', updatedAt: new Date(0) })] });
    await screen.findAllByText('Om');
    expect(listQueryLimits('Lead')).toEqual([25]);

    await searchLeads('zubin', { expectedName: 'Zubin Wadia', excludedName: 'Om' });

    expect(listQueryLimits('Lead')).toEqual([25, 25]);
  });
});

describe('lead form', () => {
  test('warns of a duplicate phone number in another format', async () => {
    await openCrm({ leads: [buildLead(CONTACT_FIELDS)] });
    await pressButton('New lead');

    await fillFields({ Phone: '090000 00001' });

    expect(
      await screen.findByText('You already have a lead with this number: Banyan Design Studio.'),
    ).toBeOnTheScreen();
  });

  test('saves an edit and renames the lead on its open tasks', async () => {
    await openLead({ tasks: [buildTask()] });
    await pressButton('Edit lead');

    await fillFields({ Name: 'Meera Shah', Phone: '+91 90000-00001' });
    await pressButton('Region: West');
    await pressElement('radio', 'South');
    await screen.findByLabelText('Region: South');
    await pressButton('Save lead');

    await screen.findByRole('heading', { name: 'Meera Shah' });
    expect(await readDocument('Lead/lead-1')).toMatchObject({ phone: '+919000000001', region: 'South' });
    expect(await readDocument('Task/task-1')).toMatchObject({ leadName: 'Meera Shah' });
  });
});

describe('lead detail', () => {
  test('links to WhatsApp and email', async () => {
    await openLead({ lead: CONTACT_FIELDS });

    await pressButton('WhatsApp');
    await pressButton('Email');

    expect(Linking.openURL.mock.calls.flat()).toEqual([
      'https://wa.me/919000000001',
      'mailto:meera@example.com',
    ]);
  });

  test('offers to log a call after dialling', async () => {
    await openLead({ lead: CONTACT_FIELDS });

    await pressButton('Call');
    await pressButton('Log call');
    await pressButton('Save activity');

    await screen.findByText('Activity saved');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+919000000001');
    expect(await listDocuments('Activity')).toMatchObject([{ leadId: 'lead-1', type: 'call' }]);
  });

  test('is read-only for a super admin who is not the owner', async () => {
    const ownerId = 'user-2';
    await seedDocuments('User', [buildUser({ id: ownerId, name: 'Kiran Rao' })]);

    await openLead({
      role: 'super_admin',
      lead: { ownerId },
      tasks: [buildTask({ ownerId })],
      activities: [buildActivity({ ownerId })],
    });

    await screen.findByText('Budget agreed for three rooms.');
    expect(await screen.findByText(/Kiran Rao.*read-only/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).toBeDisabled();
    expect(screen.queryAllByRole('button', { name: /^(Edit|Status|New quote|Log)/ })).toHaveLength(0);
  });
});
