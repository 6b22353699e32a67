import {
  findSharedFile,
  openDashboard,
  pressButton,
  pressTab,
  renderApp,
  screen,
  seedDraft,
} from '../helpers/phone/index.js';

test('narrows the KPIs to a tapped quarter', async () => {
  await openDashboard([{ total: '500000.00' }]);

  await pressButton(/^Q2:/);

  expect(await screen.findByLabelText('Revenue ₹0')).toBeOnTheScreen();
});

test('shows a dash for conversion when no quote was sent', async () => {
  await openDashboard([{ total: '500000.00' }]);

  expect(await screen.findByLabelText('Conversion —')).toBeOnTheScreen();
});

test('has no currency switch with one currency', async () => {
  await openDashboard([{ total: '500000.00' }]);

  await screen.findByText('Quarterly pulse');
  expect(screen.queryByRole('tab', { name: 'INR' })).not.toBeOnTheScreen();
});

test('shows one currency at a time', async () => {
  await openDashboard([{ total: '50000.00' }, { total: '600.00', currency: 'USD' }]);

  await pressTab('USD');

  expect(await screen.findByLabelText('Revenue $600')).toBeOnTheScreen();
});

test('shows the brand split of the selected channel', async () => {
  await openDashboard([
    { total: '900.00' },
    { total: '100.00', channel: 'Retail', brandTotals: { Stonara: '100.00' } },
  ]);
  await pressButton('Channel');

  await pressButton('Retail');

  expect(await screen.findByLabelText('Stonara 100%')).toBeOnTheScreen();
});

test('includes a quote converted in the app', async () => {
  await Promise.all([seedDraft({ status: 'approved' }), renderApp({ role: 'partner' })]);
  await pressTab('Dashboard');
  await screen.findByText(/^No sales in FY/);
  await pressTab('Quotes');
  await pressTab(/^Approved/);
  await pressButton('Q-2627-0042');

  await pressButton('Convert to order');
  await pressButton('Confirm order');

  await screen.findByText('Linked quote');
  await pressButton('Back');
  await pressButton('Back');
  await pressTab('Dashboard');
  expect(await screen.findByLabelText('Revenue ₹16,000')).toBeOnTheScreen();
});

test('shares the figures as an Excel workbook', async () => {
  await openDashboard([{ total: '500000.00' }]);
  await screen.findByText('of tiles in 0 quotes');

  await pressButton('Export to Excel');
  await pressButton('Share');

  expect((await findSharedFile()).fileName).toMatch(/\.xlsx$/);
});
