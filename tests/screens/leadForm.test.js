import {
  buildLead,
  buildTask,
  fillFields,
  openCrm,
  openLead,
  pressButton,
  pressElement,
  findDocument,
  screen,
  seedDocuments,
} from '../helpers/phone/index.js';

test('warns of a duplicate phone number in another format', async () => {
  await openCrm({ leads: [buildLead({ phone: '+919000000001' })] });
  await pressButton('New lead');

  await fillFields({ Phone: '090000 00001' });

  expect(
    await screen.findByText('You already have a lead with this number: Banyan Design Studio.'),
  ).toBeOnTheScreen();
});

test('saves an edit', async () => {
  await openLead();
  await pressButton('Edit lead');

  await fillFields({ Name: 'Meera Shah', Phone: '+91 90000-00001' });
  await pressButton('Region: West');
  await pressElement('radio', 'South');
  await screen.findByLabelText('Region: South');
  await pressButton('Save lead');

  await screen.findByRole('heading', { name: 'Meera Shah' });
  expect(await findDocument('Lead/lead-1')).toMatchObject({ phone: '+919000000001', region: 'South' });
});

test('renames the lead on its open tasks', async () => {
  await openLead({ tasks: [buildTask()] });
  await pressButton('Edit lead');

  await fillFields({ Name: 'Meera Shah' });
  await pressButton('Save lead');

  await screen.findByRole('heading', { name: 'Meera Shah' });
  expect(await findDocument('Task/task-1')).toMatchObject({ leadName: 'Meera Shah' });
});

test('keeps a status that changed while it was open', async () => {
  await openLead();
  await pressButton('Edit lead');
  await fillFields({ Company: 'Banyan Group' });
  await seedDocuments('Lead', [buildLead({ status: 'won' })]);

  await pressButton('Save lead');

  await screen.findByText('Lead saved');
  expect(await findDocument('Lead/lead-1')).toMatchObject({ company: 'Banyan Group', status: 'won' });
});
