import {
  chooseOption,
  fillFields,
  findDocument,
  openDraft,
  pressButton,
  renderApp,
  saveQuote,
  screen,
} from '../helpers/phone/index.js';
import { buildMeasuredRoom, buildRoomDraft } from '../helpers/rooms.js';

test('a layout chosen in the preview of a quote’s room returns to that room', async () => {
  await openDraft({ quote: buildRoomDraft([buildMeasuredRoom()], [{}]) });
  await pressButton('Bathroom actions');
  await pressButton('See it in a room');
  await chooseOption('Layout', 'Diagonal');

  await pressButton('Quote this room');
  await pressButton(/^Update room · /);

  await screen.findByText('Draft · unsaved changes');
  await saveQuote();
  expect(await findDocument('QuoteLine/line-1')).toMatchObject({ wastePct: '15' });
});

test('a product’s preview starts a new quote with its tile in place', async () => {
  await renderApp();
  await pressButton(/^Statuario Gold/);
  await pressButton('See it in a room');

  await pressButton('Quote this room');
  await pressButton('New quote');
  await fillFields({ Length: '5', Width: '4' });
  await pressButton(/^Add room · /);

  expect(await screen.findByText('Floor · 16 boxes')).toBeOnTheScreen();
});
