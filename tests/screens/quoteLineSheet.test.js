import {
  fillFields,
  openDraft,
  pressButton,
  pressElement,
  pressTab,
  findDocument,
  restartApp,
  saveQuote,
  screen,
  submitLine,
} from '../helpers/phone/index.js';

beforeEach(async () => {
  await openDraft();
  await pressButton('Statuario Gold');
});

test.each([
  ['21.6', '0', '21.6 m² + 0%', '15 boxes'],
  ['48', '5', '48 m² + 5%', '35 boxes'],
  ['12,5', '0', '12.5 m² + 0%', '9 boxes'],
  ['1,200', '0', '1,200 m² + 0%', '834 boxes'],
])('area "%s" with waste "%s" shows %s and %s', async (area, wastePct, expectedArea, expectedBoxes) => {
  await submitLine({ Area: area, Waste: wastePct });

  expect(await screen.findByText(expectedArea)).toBeOnTheScreen();
  expect(screen.getByText(expectedBoxes)).toBeOnTheScreen();
});

describe('155 sq ft, after saving and reopening the quote,', () => {
  beforeEach(async () => {
    await pressTab('sq ft');
    await submitLine({ Area: '155', Waste: '0' });
    await screen.findByText('10 boxes');
    await saveQuote();
    await pressButton('Back');
    await pressButton('Q-2627-0042');
  });

  test('is still 155 sq ft and 10 boxes in its row', async () => {
    expect(await screen.findByText('155 sq ft + 0%')).toBeOnTheScreen();
    expect(screen.getByText('10 boxes')).toBeOnTheScreen();
  });

  test('makes sq ft the unit of a new line, also after a restart', async () => {
    await restartApp();
    await pressButton('Statuario Gold');
    await pressButton('Add to quote');

    await pressButton(/New quote/);

    expect(await screen.findByRole('tab', { name: 'sq ft' })).toBeSelected();
  });

  test('is still 155 sq ft and 10 boxes in its sheet', async () => {
    await pressButton('155 sq ft + 0%');

    expect(await screen.findByLabelText('Area')).toHaveDisplayValue('155');
    expect(screen.getByRole('tab', { name: 'sq ft' })).toBeSelected();
    expect(screen.getByLabelText('10 boxes')).toBeOnTheScreen();
  });
});

describe('a room measured in feet and inches', () => {
  beforeEach(async () => {
    await pressTab('Measure room');
    await pressElement('radio', 'Feet and inches');
  });

  test('is stored less its door', async () => {
    await fillFields({ 'Floor 1 length': '12', 'Floor 1 length inches': '6', 'Floor 1 width': '10' });
    await pressButton('Add door or window');
    await submitLine({ 'Door or window 2 width': '3', 'Door or window 2 height': '7' });

    await saveQuote();

    expect((await findDocument('QuoteLine/line-1')).measurement).toMatchObject({
      unit: 'sqft',
      area: '104',
      surfaces: [{ length: '12', lengthInches: '6' }, { kind: 'opening' }],
    });
  });

  test('keeps its size in m² when a side is in inches alone', async () => {
    await fillFields({ 'Floor 1 length': '10', 'Floor 1 width inches': '120' });

    await pressTab('m²');

    expect(await screen.findByDisplayValue('9.29')).toBeOnTheScreen();
  });
});
