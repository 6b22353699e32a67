import { Linking } from 'react-native';
import {
  buildActivity,
  buildTask,
  buildUser,
  listDocuments,
  openLead,
  pressButton,
  screen,
  seedDocuments,
} from '../helpers/phone/index.js';

const CONTACT_FIELDS = { phone: '+919000000001', email: 'meera@example.com' };

test.each([
  ['Call', 'tel:+919000000001'],
  ['WhatsApp', 'https://wa.me/919000000001'],
  ['Email', 'mailto:meera@example.com'],
])('%s opens %s', async (buttonName, expectedUrl) => {
  await openLead({ lead: CONTACT_FIELDS });

  await pressButton(buttonName);

  expect(Linking.openURL.mock.calls).toEqual([[expectedUrl]]);
});

test('offers to log a call after dialling', async () => {
  await openLead({ lead: CONTACT_FIELDS });

  await pressButton('Call');
  await pressButton('Log call');
  await pressButton('Save activity');

  await screen.findByText('Activity saved');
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
