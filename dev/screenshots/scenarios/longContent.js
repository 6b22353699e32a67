import { selectTab } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';
import { replaceInResponses } from '../firestoreRoutes.js';

const REPLACEMENTS = [
  [/Farah Merchant/g, 'Farah Merchant and Venkatanarasimha Subramaniam Architectural Associates LLP'],
  [
    /Pali Hill apartment/g,
    'Pali Hill apartment, penthouse duplex with the terrace garden and the staff wing',
  ],
  [/(Calacatta Viola|Aegean Zellige)/g, '$1 Extra Bookmatch Lappato Rectified Porcelain'],
  [/("(?:unitPrice|total)": \{\s*"stringValue": ")/g, '$1987'],
];

/** Lengthens names and amounts in the page's Firestore responses, then opens tabName. */
function openWithLongContent(tabName) {
  return async function openScreen(page) {
    await replaceInResponses(page, REPLACEMENTS);
    await page.reload();
    await selectTab(page, tabName);
  };
}

export const scenarios = [
  buildScenario('catalogue--long-content', openWithLongContent('Catalogue')),
  buildScenario('product-detail--long-content', openWithLongContent('Catalogue'), /Aegean.* × /),
  buildScenario('quotes--long-content', openWithLongContent('Quotes')),
  buildScenario('quote-editor--long-content', openWithLongContent('Quotes'), /Farah/),
  buildScenario('line-sheet--long-content', openWithLongContent('Quotes'), /Farah/, /^Calacatta/),
  buildScenario('lead-detail--long-content', openWithLongContent('CRM'), /Farah/),
];
