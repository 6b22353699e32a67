import { placeTile } from '../../../domain/rooms/designs.js';
import { buildProduct, fillFields, pressButton, screen, waitFor } from '../../helpers/components/index.js';
import { renderQuote } from '../../helpers/components/quoteScreen.js';
import { buildBand, buildMeasuredRoom, buildRoomDraft } from '../../helpers/rooms.js';

const BATHROOM = buildRoomDraft(
  [buildMeasuredRoom()],
  [{}, { productId: 'product-2', unitPrice: '500.00', surface: buildBand(0, null) }],
);
const BATHROOM_DESIGN = {
  sceneId: 'bathroom',
  surfaces: { floor: { productId: 'product-1' }, walls: { productId: 'product-2' } },
};

function buildFloorDesign(sceneId, productId, layout) {
  const { floor } = placeTile({ sceneId, surfaces: {} }, 'floor', buildProduct({ id: productId })).surfaces;
  return { sceneId, surfaces: { floor: { ...floor, layout } } };
}

async function waitForPreviewParams(onNavigate) {
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('RoomPreview', expect.anything()));
  return onNavigate.mock.lastCall[1];
}

test('a draft’s room opens in its scene, with each tile on its surface', async () => {
  const { onNavigate } = await renderQuote(BATHROOM);
  await screen.findByText('Travertino');
  await pressButton('Bathroom actions');

  await pressButton('See it in a room');

  expect(await waitForPreviewParams(onNavigate)).toMatchObject({
    design: BATHROOM_DESIGN,
    quoteRoom: { roomId: 'room-1' },
  });
});

test('a sent quote’s room opens in its scene', async () => {
  const { onNavigate } = await renderQuote({ ...BATHROOM, status: 'sent', sentAt: Date.now() });
  await screen.findByText('Travertino');

  await pressButton('See it in a room: Bathroom');

  expect(await waitForPreviewParams(onNavigate)).toMatchObject({ design: BATHROOM_DESIGN });
});

test.each([
  ['straight', 31],
  ['diagonal', 32],
  ['herringbone', 32],
])('a previewed %s floor of 40 m² is quoted as %i boxes', async (layout, boxCount) => {
  const roomPreview = { design: buildFloorDesign('livingRoom', 'product-1', layout) };
  await renderQuote({ lines: [] }, { params: { roomPreview } });

  await fillFields({ Length: '8', Width: '5' });
  await pressButton(/^Add room · /);

  expect(await screen.findByText(`Floor · ${boxCount} boxes`)).toBeOnTheScreen();
});

test('a tile changed in the preview replaces the room’s, and its dimensions and other lines stay', async () => {
  const roomPreview = { design: buildFloorDesign('bathroom', 'product-2', 'straight'), roomId: 'room-1' };
  await renderQuote(BATHROOM, { params: { roomPreview } });

  await pressButton(/^Update room · /);

  expect(await screen.findByLabelText('Total ₹9,000.00')).toBeOnTheScreen();
});
