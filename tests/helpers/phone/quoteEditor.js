import { screen } from '@testing-library/react-native';
import { buildLead } from '../builders.js';
import { renderApp } from './app.js';
import { seedDocuments, seedQuote } from './backend.js';
import { fillFields, pressButton, pressTab } from './interactions.js';

/** Seeds the builders' lead and its draft Q-2627-0042, by default with 16 boxes at ₹1,000. */
export function seedDraft(overrides) {
  return Promise.all([
    seedDocuments('Lead', [buildLead()]),
    seedQuote({ number: 'Q-2627-0042', ...overrides }),
  ]);
}

/** Opens the app on the quote of seedDraft(quote), from the tab statusLabel. Other options go to renderApp. */
export async function openQuote(statusLabel, { quote, ...appOptions } = {}) {
  await Promise.all([seedDraft(quote), renderApp(appOptions)]);
  await pressTab('Quotes');
  await pressTab(new RegExp(`^${statusLabel}`));
  await pressButton('Q-2627-0042');
  await screen.findByText('Subtotal');
}

export function openDraft(options) {
  return openQuote('Draft', options);
}

export async function openNewQuote(appOptions) {
  await renderApp(appOptions);
  await pressTab('Quotes');
  await pressButton('New');
}

/** Opens a new quote's New client form, with a phone number and no name. */
export async function openClientForm(appOptions) {
  await openNewQuote(appOptions);
  await pressButton('Choose a client');
  await pressButton('New client');
  await fillFields({ Phone: '090000 00001' });
}

/** Fills and submits the open line sheet. */
export async function submitLine(textByLabel) {
  await fillFields(textByLabel);
  await pressButton(/^(Add to quote|Update line) · /);
}

export async function addLine(productName, textByLabel) {
  await pressButton('Add a tile');
  await screen.findByText('Choose a tile');
  await pressButton(productName);
  await submitLine(textByLabel);
}

export async function saveQuote() {
  await pressButton('Save');
  await screen.findByText('Quote saved');
}
