import { IMPORT_FIELDS } from '../../../domain/catalogue/importFields.js';
import { ImportScreen } from '../../../screens/admin/ImportScreen.js';
import { PriceListEditorScreen } from '../../../screens/admin/PriceListEditorScreen.js';
import { ConflictError, ServiceError } from '../../../services/ServiceError.js';
import { api } from '../../../store/api.js';
import { usePriceLists } from '../../../hooks/usePriceLists.js';
import {
  buildPriceList,
  buildProduct,
  chooseOption,
  fillFields,
  pressButton,
  pressElement,
  renderScreen,
  screen,
} from '../../helpers/components/index.js';

const IMPORTED_LIST = buildPriceList({ version: 2, prices: { 'product-1': '1400.00' } });

function renderAdminScreen(Screen, services) {
  const catalogue = {
    listProducts: async () => [buildProduct()],
    listPriceLists: jest.fn(async () => [buildPriceList()]),
  };
  return renderScreen(Screen, {
    params: { priceListId: 'price-list-1' },
    user: { role: 'super_admin' },
    services: { catalogue, ...services },
  });
}

describe('the price list editor', () => {
  // The editor opens from the loaded list of price lists.
  const LoadedEditor = (props) =>
    usePriceLists().priceLists.length > 0 && <PriceListEditorScreen {...props} />;

  test('shows the prices of a reload', async () => {
    const { store, services } = renderAdminScreen(LoadedEditor);
    await screen.findByText('₹1,000.00');
    services.catalogue.listPriceLists.mockResolvedValue([IMPORTED_LIST]);

    store.dispatch(api.util.invalidateTags(['PriceList']));

    expect(await screen.findByText('₹1,400.00')).toBeOnTheScreen();
  });

  test('offers both prices of a conflict, and drops its own when theirs is chosen', async () => {
    const storedRecord = { version: 2, currency: 'INR', 'prices.product-1': '1400.00' };
    const savePrices = jest
      .fn(async () => IMPORTED_LIST)
      .mockImplementationOnce(async ({ values }) => {
        throw new ConflictError({ storedRecord, fieldNames: ['prices.product-1'], changes: values });
      });
    renderAdminScreen(LoadedEditor, { admin: { savePrices } });
    await pressButton('Statuario Gold');
    await fillFields({ 'Price per box': '1100' });
    await pressButton('Done');
    await pressButton('Save 1 change');
    await screen.findByRole('radio', { name: 'Statuario Gold · AU-1001, Yours: ₹1,100.00' });

    await pressElement('radio', 'Statuario Gold · AU-1001, Theirs: ₹1,400.00');
    await pressButton('Save choices');

    await screen.findByRole('button', { name: 'No changes' });
    expect(savePrices.mock.lastCall[0].values).toEqual({ adjustments: [] });
  });
});

describe('the import', () => {
  function buildPreview(rowCount) {
    const change = { row: 2, isNew: false, name: 'Oro', summary: 'Price', product: { code: 'AU-1001' } };
    const columnMapping = Object.fromEntries(
      Object.keys(IMPORT_FIELDS).map((field, index) => [field, index]),
    );
    const changes = Array(rowCount).fill(change);
    return {
      columns: [],
      columnMapping,
      priceBasis: 'box',
      priceColumnChoices: [],
      priceListVersion: 1,
      changes,
      errors: [],
      warnings: [],
    };
  }

  async function chooseFile(admin) {
    const pickFiles = async () => [{ uri: 'file:///range.csv', fileName: 'range.csv', sizeBytes: 100 }];
    renderAdminScreen(ImportScreen, { admin, device: { pickers: { pickFiles } } });
    await pressButton('Choose a file');
  }

  test('shows a new preview when the first is outdated', async () => {
    await chooseFile({
      previewImport: jest.fn(async () => buildPreview(2)).mockResolvedValueOnce(buildPreview(1)),
      applyImport: jest.fn().mockRejectedValue(new ServiceError('stale-version', 'PriceList has version 2')),
    });

    await pressButton('Import 1 row');

    expect(await screen.findByRole('button', { name: 'Import 2 rows' })).toBeEnabled();
    expect(screen.getByText(/Check the new preview/)).toBeOnTheScreen();
  });

  test.each([
    ['All: Same product', 'match', true],
    ['All: Keep old price', 'price', false],
  ])('"%s" answers only the %s questions, with %s', async (buttonName, kind, isAccepted) => {
    const questions = ['match', 'price'].flatMap((questionKind) =>
      ['A', 'B'].map((code) => ({ row: 2, code, kind: questionKind, message: 'Check this row' })),
    );
    const previewImport = jest
      .fn(async () => buildPreview(2))
      .mockResolvedValueOnce({ ...buildPreview(0), questions });
    await chooseFile({ previewImport });

    await pressButton(buttonName);

    await screen.findByText('Import 2 rows');
    expect(previewImport.mock.lastCall[0].answers).toEqual([
      { code: 'A', kind, isAccepted },
      { code: 'B', kind, isAccepted },
    ]);
  });

  test('imports into a price list that was created from the preview', async () => {
    const savePriceList = async ({ values }) => buildPriceList({ ...values, id: 'trade', prices: {} });
    const applyImport = jest.fn(async () => ({ priceListVersion: 2 }));
    await chooseFile({ previewImport: async () => buildPreview(1), savePriceList, applyImport });
    await chooseOption('Prices go to', 'New price list');
    await fillFields({ Name: 'Trade' });
    await pressButton('Save price list');
    await screen.findByRole('button', { name: 'Prices go to: Trade' });

    await pressButton('Import 1 row');

    await screen.findByText('1 row imported');
    expect(applyImport.mock.lastCall[0].priceListId).toBe('trade');
  });

  test('has tabs only for the kinds of row in the preview', async () => {
    await chooseFile({ previewImport: async () => buildPreview(1) });

    await screen.findByRole('tab', { name: 'Changed 1', selected: true });
    expect(screen.queryByText('Errors')).not.toBeOnTheScreen();
  });

  test('shows the empty state for a preview without rows', async () => {
    await chooseFile({ previewImport: async () => buildPreview(0) });

    expect(await screen.findByText('Nothing to import')).toBeOnTheScreen();
  });

  test('names the missing columns when most were found', async () => {
    const preview = buildPreview(1);
    const columnMapping = { ...preview.columnMapping, tags: null };

    await chooseFile({ previewImport: async () => ({ ...preview, columnMapping }) });

    expect(await screen.findByText('All except Tags')).toBeOnTheScreen();
  });

  test('sends each batch with the price list version that the previous one returned', async () => {
    const applyImport = jest.fn(async () => ({ priceListVersion: 2 }));
    await chooseFile({ previewImport: async () => buildPreview(2001), applyImport });

    await pressButton('Import 2001 rows');

    await screen.findByText('2001 rows imported');
    expect(applyImport.mock.calls.map(([batch]) => batch.expectedPriceListVersion)).toEqual([1, 2]);
  });
});
