import { FieldValue } from 'firebase-admin/firestore';
import { fillField, pressButton, selectTab, waitForText } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';
import { replaceInResponses } from '../firestoreRoutes.js';

const NEWER_VERSION = {
  id: 'demo-revision',
  number: 'Q-2627-0188',
  total: '156355.93',
  amountPayable: '184500.00',
  currency: 'INR',
};

async function openSupersededQuotes(page) {
  const fields = Object.fromEntries(
    Object.entries(NEWER_VERSION).map(([name, stringValue]) => [name, { stringValue }]),
  );
  await replaceInResponses(page, [
    [
      /"supersededBy": ?\{\s*"nullValue"[^}]*\}/g,
      `"supersededBy": ${JSON.stringify({ mapValue: { fields } })}`,
    ],
  ]);
  await selectTab(page, 'Quotes');
  await selectTab(page, 'Sent');
}

async function openOrder(page, statusLabel) {
  await selectTab(page, 'More');
  await pressButton(page, 'Orders');
  await selectTab(page, statusLabel);
  await pressButton(page, /^SO-/);
}

export const scenarios = [
  buildScenario('quotes--superseded', openSupersededQuotes),
  buildScenario('quote-detail--superseded', openSupersededQuotes, /^Q-/, 'Mark approved'),
  buildScenario('quote-detail--order-cancelled', (page) => openOrder(page, 'Cancelled'), /Linked quote/),
  buildScenario('order-detail--lead-question', async (page) => {
    await page.route(/\/cancelOrder$/, (route) =>
      route.fulfill({ json: { result: { order: { cancellationReason: 'Site closed' } } } }),
    );
    await replaceInResponses(page, [[/"(new|contacted|qualified|lost)"/g, '"won"']]);
    await openOrder(page, 'Confirmed');
    await pressButton(page, 'Cancel order');
    await fillField(page, 'Reason', 'Site closed');
    await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();
    await waitForText(page, 'Is this lead still Won?');
  }),
  {
    name: 'conflict-sheet--two-fields',
    login: 'executive',
    expectedConsoleErrors: /403|permission-denied/,
    async arrange({ page, backend }) {
      const leadQuery = backend.firestore.collection('Lead').where('name', '==', 'Farah Merchant');
      const [lead] = (await leadQuery.get()).docs;
      await selectTab(page, 'CRM');
      await pressButton(page, /Farah Merchant/);
      await pressButton(page, 'Edit lead');
      await fillField(page, 'Company', 'Merchant Design House');
      await fillField(page, 'Email', 'farah@merchant.example');
      await lead.ref.update({
        company: 'Merchant & Daughters',
        email: 'office@merchant.example',
        version: FieldValue.increment(1),
      });
      await pressButton(page, 'Save lead');
      await page.getByRole('radio', { name: /^Company, Yours/ }).click();
      await lead.ref.set(lead.data());
    },
  },
];
