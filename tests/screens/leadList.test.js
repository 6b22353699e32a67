import {
  buildLead,
  fillFields,
  listQueryLimits,
  openCrm,
  pressElement,
  pressButton,
  pickCsvFile,
  pressTab,
  screen,
  waitForTextRemoval,
} from '../helpers/phone/index.js';

const LEADS = [
  buildLead({ id: 'lead-1', name: 'Meera Shah', phone: '+919000000001' }),
  buildLead({ id: 'lead-2', name: 'Ravi Iyer', company: 'Lotus Hotels', status: 'won' }),
];

test.each([
  ['name', 'mee', 'Meera Shah', 'Ravi Iyer'],
  ['company', 'lotus', 'Ravi Iyer', 'Meera Shah'],
  ['phone', '090000 00001', 'Meera Shah', 'Ravi Iyer'],
])('searches by %s', async (fieldName, searchText, expectedName, excludedName) => {
  await openCrm({ leads: LEADS });
  await screen.findByText(excludedName);

  await fillFields({ 'Search leads': searchText });

  await waitForTextRemoval(excludedName);
  expect(await screen.findByText(expectedName)).toBeOnTheScreen();
  expect(screen.queryByText(excludedName)).not.toBeOnTheScreen();
});

test('filters by status', async () => {
  await openCrm({ leads: LEADS });
  await screen.findByText('Meera Shah');

  await pressTab('Won');

  await waitForTextRemoval('Meera Shah');
  expect(await screen.findByText('Ravi Iyer')).toBeOnTheScreen();
  expect(screen.queryByText('Meera Shah')).not.toBeOnTheScreen();
});

test('finding the oldest of 5,000 leads takes one page for the list and one for the search', async () => {
  const newerLeads = Array.from({ length: 4999 }, (_, index) =>
    buildLead({ id: `newer-${index}`, name: 'Om' }),
  );
  await openCrm({ leads: [...newerLeads, buildLead({ name: 'Zubin Wadia', updatedAt: new Date(0) })] });
  await screen.findAllByText('Om');
  expect(listQueryLimits('Lead')).toEqual([25]);

  await fillFields({ 'Search leads': 'zubin' });

  await waitForTextRemoval('Om');
  await screen.findByText('Zubin Wadia');
  expect(listQueryLimits('Lead')).toEqual([25, 25]);
});

test('imports a sheet of leads, with a duplicate phone only when it is included', async () => {
  await openCrm();
  await pressButton('Import or export');
  await pressButton('Import leads');
  await pickCsvFile(['Name,Phone', 'Ravi Nair,90000 00077', 'Meera Nair,090000-00077']);
  await screen.findByText('Import 1 lead');
  await pressElement('checkbox', 'Import the duplicates too');

  await pressButton('Import 2 leads');

  expect(await screen.findByRole('button', { name: 'Meera Nair' })).toBeOnTheScreen();
});
