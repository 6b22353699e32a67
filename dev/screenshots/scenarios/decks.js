import { pressButton, pressControl, waitForText } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';
import { emptyCollection } from '../firestoreRoutes.js';

const openDecks = (page) => pressButton(page, 'Decks');

async function openDeck(page) {
  await openDecks(page);
  await pressButton(page, /^Lakeview/);
}

export const scenarios = [
  buildScenario('decks--loaded', openDecks),
  buildScenario('decks--empty', (page) => emptyCollection(page, 'Deck'), 'Decks'),
  buildScenario('decks--new', openDecks, 'New deck'),
  buildScenario('deck-editor--loaded', openDeck),
  buildScenario('deck-editor--menu', openDeck, 'More actions'),
  buildScenario('deck-editor--note', openDeck, /^Calacatta/),
  buildScenario('deck-editor--item-menu', openDeck, /^Move or remove/),
  buildScenario('deck-editor--removed', openDeck, /^Move or remove/, 'Remove'),
  buildScenario('deck-editor--create-quote', openDeck, 'More actions', 'Create quote'),
  buildScenario('deck-editor--add-products', async (page) => {
    await openDeck(page);
    await pressButton(page, 'Add products');
    await pressControl(page, 'checkbox', /^Alfama/);
  }),
  buildScenario('deck-editor--exporting', async (page) => {
    await page.route(/exportDeckPptx/, () => {});
    await openDeck(page);
    await pressButton(page, 'PowerPoint');
    await waitForText(page, 'Building the slides');
  }),
  buildScenario('add-to-deck--loaded', (page) => pressButton(page, /Alpine Oak \d/), 'Add to deck'),
];
