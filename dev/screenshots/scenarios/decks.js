import { pressButton, pressControl, waitForText } from '../../preview/pageActions.js';
import { buildScenario } from '../buildScenario.js';
import { emptyCollection, replaceInResponses } from '../firestoreRoutes.js';

const openDecks = (page) => pressButton(page, 'Decks');

async function openDeck(page) {
  await openDecks(page);
  await pressButton(page, /^Lakeview/);
}

/** The editor receives a version and a first note that differ from the stored ones. */
async function openStaleDeck(page) {
  await openDecks(page);
  await replaceInResponses(page, [
    [/("version":\s*\{\s*"integerValue":\s*")\d+/, '$199'],
    [/("note":\s*\{\s*"stringValue":\s*")[^"]*/, '$1'],
  ]);
  await pressButton(page, /^Lakeview/);
  await waitForText(page, 'Drag to reorder');
  await page.unrouteAll({ behavior: 'wait' });
}

function buildStaleScenario(name, writeDeck) {
  const scenario = buildScenario(name, (page) => openStaleDeck(page).then(() => writeDeck(page)));
  return { ...scenario, expectedConsoleErrors: /status of 403|permission-denied/ };
}

export const scenarios = [
  buildScenario('decks--loaded', (page) => openDecks(page).then(() => waitForText(page, 'Lakeview'))),
  buildScenario('decks--empty', (page) => emptyCollection(page, 'Deck'), 'Decks'),
  buildScenario('decks--new', openDecks, 'New deck'),
  buildScenario('deck-editor--loaded', openDeck),
  buildScenario('deck-editor--menu', openDeck, 'More actions'),
  buildScenario('deck-editor--note', openDeck, /^Calacatta/),
  buildScenario('deck-editor--item-menu', openDeck, /^Move or remove/),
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
  buildStaleScenario('deck-editor--conflict', async (page) => {
    await pressButton(page, /^Calacatta/);
    await page.getByLabel('Note').fill('Entrance lobby and stairs');
    await pressButton(page, 'Done');
    await waitForText(page, 'Changed on another device');
  }),
  buildStaleScenario('deck-editor--changed-before-deletion', async (page) => {
    for (const buttonName of ['More actions', 'Delete deck', 'Delete']) await pressButton(page, buttonName);
    await waitForText(page, 'This deck has changed');
  }),
  buildScenario('add-to-deck--loaded', (page) => pressButton(page, /^Alpine Oak/), 'Add to deck'),
  // This runs last, because the removal is saved.
  buildScenario('deck-editor--removed', openDeck, /^Move or remove/, 'Remove'),
];
