import {
  fillFields,
  openDraft,
  pressButton,
  findDocument,
  screen,
  seedDraft,
} from '../helpers/phone/index.js';

test.each([
  ['Not now', 'Hill House'],
  ['Reload', 'River House'],
])('a version conflict writes nothing, and "%s" shows the site %s', async (buttonName, expectedSiteName) => {
  await openDraft();
  await fillFields({ Site: 'Hill House' });
  await seedDraft({ siteName: 'River House', version: 2, saveId: 'save-2' });
  await pressButton('Save');

  await pressButton(buttonName);

  expect(await screen.findByDisplayValue(expectedSiteName)).toBeOnTheScreen();
  expect(await findDocument('Quote/quote-1')).toMatchObject({ siteName: 'River House', version: 2 });
});

test('Generate PDF on an untouched draft that another device changed offers a reload', async () => {
  await openDraft();
  await seedDraft({ siteName: 'River House', version: 2, saveId: 'save-2' });

  await pressButton('Generate PDF');
  await pressButton('Reload');

  expect(await screen.findByDisplayValue('River House')).toBeOnTheScreen();
});
