import { useState } from 'react';
import { ExtrasCard } from '../../components/quotes/extras/ExtrasCard.js';
import { useExtraActions } from '../../components/quotes/extras/useExtraActions.js';
import { Button } from '../../components/ui/index.js';
import { CompanySettingsScreen } from '../../screens/admin/CompanySettingsScreen.js';
import {
  buildPriceList,
  buildQuoteLine,
  fillFields,
  pressButton,
  pressElement,
  renderComponent,
  renderScreen,
  screen,
} from '../helpers/components/index.js';

const PRESET = {
  id: 'preset-1',
  name: 'Tile adhesive',
  unit: 'bags',
  rate: '420.00',
  currency: 'INR',
  coverage: { area: '4.5', unit: 'm2' },
};
const EXTRA = { id: 'extra-1', name: 'Tile adhesive', quantity: '2', unit: 'bags', rate: '420.00' };

function ExtrasEditor({ initialExtras = [], currency = 'INR' }) {
  const [extras, setExtras] = useState(initialExtras);
  const draft = { extras, currency, lines: [buildQuoteLine()] };
  const { addExtra, editExtra } = useExtraActions({ draft, loadMessage: null, setExtras });

  return (
    <>
      <ExtrasCard extras={extras} currency={currency} onPressExtra={editExtra} />
      <Button label="New extra" onPress={addExtra} />
    </>
  );
}

const renderEditor = (props) =>
  renderComponent(<ExtrasEditor {...props} />, { company: { extraPresets: [PRESET] } });

test('a preset fills the rate and suggests the quantity', async () => {
  renderEditor();
  await pressButton('New extra');

  await pressButton('Tile adhesive');
  await pressButton('Add item · ₹2,100.00');

  expect(await screen.findByText('Tile adhesive 5 bags × ₹420')).toBeOnTheScreen();
});

test("a preset's rate is not used in another currency", async () => {
  renderEditor({ currency: 'USD' });
  await pressButton('New extra');

  await pressButton('Tile adhesive');
  await pressButton('Add item');

  expect(await screen.findByText('Enter a rate')).toBeOnTheScreen();
});

test('a negative rate shows its error and keeps the input', async () => {
  renderEditor();
  await pressButton('New extra');

  await fillFields({ Item: 'Rebate', 'Rate for one': '-500' });
  await pressButton('Add item');

  expect(await screen.findByText('Enter 0 or more')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Rebate')).toBeOnTheScreen();
});

test('an item offers the quantity for the current area', async () => {
  renderEditor({ initialExtras: [EXTRA] });
  await pressButton(/^Tile adhesive/);

  await pressButton('Use 5');
  await pressButton(/^Update item/);

  expect(await screen.findByText('Tile adhesive 5 bags × ₹420')).toBeOnTheScreen();
});

test('Undo restores a removed item', async () => {
  renderEditor({ initialExtras: [EXTRA] });
  await pressButton(/^Tile adhesive/);
  await pressButton('Remove item');
  await screen.findByText('Tile adhesive removed');
  expect(screen.queryByText('Other items')).toBeNull();

  await pressButton('Undo');

  expect(await screen.findByText('₹840.00')).toBeOnTheScreen();
});

test('rejects a 31st item', async () => {
  renderEditor({
    initialExtras: Array.from({ length: 30 }, (_, index) => ({ ...EXTRA, id: `extra-${index}` })),
  });

  await pressButton('New extra');

  expect(await screen.findByText('A quote can have up to 30 other items.')).toBeOnTheScreen();
});

describe('the company settings', () => {
  const saveSettings = jest.fn(async ({ record, values }) => ({ ...record, ...values }));

  async function saveCompany() {
    await pressButton('Save company');
    await screen.findByText('Company saved');
    return saveSettings.mock.lastCall[0].values;
  }

  beforeEach(() => {
    const services = {
      company: { saveSettings },
      catalogue: { listPriceLists: async () => [buildPriceList()] },
    };
    renderScreen(CompanySettingsScreen, { services, user: { role: 'super_admin' } });
  });

  test('save a new preset', async () => {
    await pressButton('Add a preset item');
    await fillFields({
      Item: 'Tile adhesive',
      Unit: 'bags',
      'Rate for one': '420',
      Currency: 'inr',
      'One covers': '4.5',
    });
    await pressButton('Done');
    await screen.findByText('bags · ₹420 · one covers 4.5 m²');

    expect((await saveCompany()).extraPresets).toEqual([{ ...PRESET, id: expect.any(String) }]);
  });

  test('save round-off', async () => {
    await pressElement('checkbox', 'Round to whole amounts');

    expect((await saveCompany()).isRoundOffEnabled).toBe(true);
  });
});
