import {
  fillFields,
  findDocument,
  openAdminSection,
  pressButton,
  pressElement,
  screen,
  seedCompanySettings,
} from '../helpers/phone/index.js';

test('a conflict shows both values, and saves the choice with the other edits', async () => {
  await openAdminSection('Company');
  await fillFields({ 'Bank details': 'Other Bank', 'Tax note': 'GST is extra.' });
  await seedCompanySettings({ bankDetails: 'New Bank', taxId: 'GST-2', version: 2 });
  await pressButton('Save company');
  await screen.findByRole('radio', { name: 'Bank details, Yours: Other Bank' });

  await pressElement('radio', 'Bank details, Theirs: New Bank');
  await pressButton('Save choices');

  await screen.findByText('Company saved');
  expect(await findDocument('CompanySettings/company')).toMatchObject({
    bankDetails: 'New Bank',
    taxId: 'GST-2',
    taxNote: 'GST is extra.',
  });
});
