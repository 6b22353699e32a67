import { ExportSheet } from '../../../components/exports/ExportSheet.js';
import { ServiceError } from '../../../services/ServiceError.js';
import {
  buildPriceList,
  chooseOption,
  pressButton,
  renderSheet,
  screen,
  waitFor,
  waitForTextRemoval,
} from '../../helpers/components/index.js';

const LOCAL_FILE = { uri: 'file:///cache/Orders.xlsx', fileName: 'Orders.xlsx' };

function renderExportSheet(props) {
  const exportWorkbook = jest.fn(async () => ({ url: 'orders.xlsx', fileName: 'Orders.xlsx' }));
  const files = { shareFile: jest.fn(), saveFile: jest.fn(async () => true) };
  const services = {
    exports: { exportWorkbook },
    catalogue: { listPriceLists: async () => [buildPriceList()] },
    mediaStore: { get: async () => LOCAL_FILE },
    device: { files },
  };
  renderSheet(ExportSheet, { ownerId: 'user-1', ...props }, { services, currentDate: '2026-06-15' });
  return { exportWorkbook, files };
}

test('shares the orders of the chosen period', async () => {
  const { exportWorkbook, files } = renderExportSheet({ kind: 'orders' });
  await chooseOption('Period', 'Last month');

  await pressButton('Share');

  await waitFor(() => expect(files.shareFile).toHaveBeenCalledWith(LOCAL_FILE));
  expect(exportWorkbook).toHaveBeenCalledWith({
    kind: 'orders',
    ownerId: 'user-1',
    period: { startDate: '2026-05-01', endDate: '2026-05-31' },
  });
});

test('saves the products with the selected list’s prices', async () => {
  const { exportWorkbook } = renderExportSheet({ kind: 'products' });
  await screen.findByText('Retail');

  await pressButton('Save to files');

  await screen.findByText('Saved to your files');
  expect(exportWorkbook).toHaveBeenCalledWith({ kind: 'products', priceListId: 'price-list-1' });
});

test('shows the row limit until the period changes', async () => {
  const { exportWorkbook } = renderExportSheet({ kind: 'quotes' });
  exportWorkbook.mockRejectedValue(
    new ServiceError('invalid-request', 'rowCount 50001', 'Choose a shorter period.'),
  );
  await pressButton('Share');
  expect(await screen.findByText('Choose a shorter period.')).toBeOnTheScreen();

  await chooseOption('Period', 'This month');

  await waitForTextRemoval('Choose a shorter period.');
});
