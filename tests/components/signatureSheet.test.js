import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SignatureSheet } from '../../components/orders/SignatureSheet.js';
import { signatureSchema } from '../../domain/orders/signature.js';
import {
  buildQuote,
  fillFields,
  fireEvent,
  pressButton,
  renderSheet,
  screen,
  waitFor,
} from '../helpers/components/index.js';

let onClose;

beforeEach(async () => {
  ({ onClose } = renderSheet(SignatureSheet, { quote: buildQuote() }));
  fireEvent(await screen.findByLabelText('Signature pad, empty'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  // GestureDetector takes its new callbacks in an immediate.
  await new Promise(setImmediate);
});

function drawStroke(firstPoint, ...laterPoints) {
  fireGestureHandler(getByGestureTestId('signature'), [
    { state: State.BEGAN, ...firstPoint },
    ...[firstPoint, ...laterPoints].map((point) => ({ state: State.ACTIVE, ...point })),
  ]);
}

async function submitSignature() {
  await pressButton('Use signature');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  return onClose.mock.lastCall[0];
}

test('scales each stroke to the stored size, and clamps a point outside the pad', async () => {
  drawStroke({ x: 10, y: 20 }, { x: 50.3, y: 60 });
  drawStroke({ x: 200, y: 100 }, { x: 400, y: -5 });

  expect(await submitSignature()).toEqual({
    name: 'Banyan Design Studio',
    strokes: [{ points: [20, 40, 101, 120] }, { points: [400, 200, 600, 0] }],
  });
});

test('Clear empties the pad and disables Use signature', async () => {
  drawStroke({ x: 10, y: 20 }, { x: 50, y: 60 });

  await pressButton('Clear');

  expect(screen.getByLabelText('Signature pad, empty')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use signature' })).toBeDisabled();
});

test('an empty name shows an error and keeps the drawing', async () => {
  drawStroke({ x: 10, y: 20 }, { x: 50, y: 60 });
  await fillFields({ 'Signed by': ' ' });

  await pressButton('Use signature');

  expect(await screen.findByText(/^Enter .*name/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Signature pad, signed')).toBeOnTheScreen();
});

test('stops at the most points that the server accepts', async () => {
  const points = Array.from({ length: 300 }, (_, x) => ({ x, y: 10 }));

  for (let strokeIndex = 0; strokeIndex < 14; strokeIndex += 1) drawStroke(...points);

  await screen.findByText(/^The pad is full/);

  expect(signatureSchema.isValidSync(await submitSignature(), { strict: true })).toBe(true);
});
