import { fillField, pressButton, selectTab, waitForText } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';

async function openConvertSheet(page) {
  await selectTab(page, 'Quotes');
  await selectTab(page, 'Approved');
  await pressButton(page, /Kulkarni/);
  await pressButton(page, 'Convert to order');
}

async function drawSignature(page) {
  await openConvertSheet(page);
  await pressButton(page, 'Add the client’s signature');
  const pad = page.getByLabel(/Signature pad/);
  // hover() waits for the sheet's animation to end.
  await pad.hover({ position: { x: 50, y: 70 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (let step = 0; step < 40; step += 1) {
    await page.mouse.move(
      x + 50 + step * 5 + 16 * Math.sin(step * 0.7),
      y + 70 - 30 * Math.sin(step * 0.7 + 1),
    );
  }
  await page.mouse.up();
}

async function openOrder(page) {
  await selectTab(page, 'More');
  await pressButton(page, 'Orders');
  await pressButton(page, /Show flat/);
}

export const scenarios = [
  buildScenario('signature-sheet--signed', drawSignature),
  buildScenario('convert-sheet--signed', drawSignature, 'Use signature'),
  buildScenario('order-detail--totals', async (page) => {
    await openOrder(page);
    await page.getByRole('button', { name: 'Cancel order' }).scrollIntoViewIfNeeded();
  }),
  buildScenario('order-detail--edit-details', openOrder, 'Edit order details'),
  buildScenario('payment-sheet--overpayment', async (page) => {
    await openOrder(page);
    await pressButton(page, 'Note a payment');
    await fillField(page, 'Amount', '900000');
    await pressButton(page, 'Save payment');
    await waitForText(page, 'more than the balance');
  }),
];
