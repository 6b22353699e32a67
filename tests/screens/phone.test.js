import { act, fireEvent } from '@testing-library/react-native';
import { Appearance, BackHandler } from 'react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  buildProduct,
  fillFields,
  openCrm,
  openLead,
  pressButton,
  pressTab,
  renderApp,
  screen,
  seedDocuments,
  setAirplaneMode,
  waitFor,
} from '../helpers/phone/index.js';
import { assureFocusedInputVisible, hideKeyboard, showKeyboard } from '../helpers/phone/keyboard.js';

// The iOS preset has no back button, so both presets use this list.
let backPressListeners = [];

/** Calls the newest listener first, until one handles the press. */
function pressBackButton() {
  act(() => {
    backPressListeners.findLast((listener) => listener());
  });
}

function dragSheet(translationY, finalState = State.END) {
  fireGestureHandler(getByGestureTestId('sheet-drag'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationY },
    { state: finalState, translationY, velocityY: 0 },
  ]);
}

/** A card realigns itself one frame after its opening animation ends, which would cancel a swipe. */
async function waitForOpeningAnimation() {
  const countOpeningCards = () => screen.UNSAFE_queryAllByProps({ opening: true }).length;
  await waitFor(() => expect(countOpeningCards()).toBe(0));
  await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

async function swipeBack() {
  await waitForOpeningAnimation();
  const { onHandlerStateChange } = screen.UNSAFE_getAllByType(PanGestureHandler).at(-1).props;
  // The swipe is diagonal because the presets' transitions use different axes.
  const nativeEvent = { state: State.END, translationX: 900, translationY: 900, velocityX: 0, velocityY: 0 };
  act(() => onHandlerStateChange({ nativeEvent }));
}

const findHeading = (name) => screen.findByRole('heading', { name });

async function openActivitySheet() {
  await openLead();
  await pressButton('Log activity');
  await screen.findByRole('button', { name: 'Save activity' });
}

async function openLeadForm() {
  await openCrm();
  await pressButton('New lead');
  await findHeading('New lead');
}

beforeEach(() => {
  useSafeAreaFrame.mockReturnValue({ x: 0, y: 0, width: 360, height: 640 });
  useSafeAreaInsets.mockReturnValue({ top: 24, right: 0, bottom: 48, left: 0 });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    backPressListeners.push(listener);
    return { remove: () => (backPressListeners = backPressListeners.filter((entry) => entry !== listener)) };
  });
  hideKeyboard();
});

test('a press that navigates within a tab blocks touches in the same render', async () => {
  await openCrm();
  await waitFor(() => expect(screen.queryByTestId('touch-blocker')).not.toBeOnTheScreen());

  fireEvent.press(await screen.findByRole('button', { name: 'New lead' }));

  expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
});

describe('keyboard', () => {
  test('a sheet that opens under a visible keyboard moves above it, less its safe-area padding', async () => {
    showKeyboard(300);

    await openActivitySheet();

    expect(screen.getByTestId('keyboard-avoiding-screen')).toHaveStyle({ paddingBottom: 256 });
  });

  test('a form requests a scroll that clears the keyboard and the action bar', async () => {
    await openLeadForm();
    fireEvent(screen.getByRole('button', { name: 'Save lead' }), 'layout', {
      nativeEvent: { layout: { height: 116 } },
    });

    showKeyboard(300);

    expect(assureFocusedInputVisible).toHaveBeenCalledTimes(1);
    expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props).toMatchObject({
      enabled: true,
      bottomOffset: 120,
      extraKeyboardSpace: -300,
    });
  });

  test('a toast moves to the top of the screen while the keyboard is open', async () => {
    await openActivitySheet();
    await fillFields({ Notes: 'Measured the lobby.' });
    await pressButton('Save activity');
    const toast = await screen.findByTestId('toast');

    showKeyboard(300);

    expect(toast).toHaveStyle({ top: 32 });
  });
});

describe('leaving a screen', () => {
  test('the back button closes a sheet before its screen', async () => {
    await openActivitySheet();

    pressBackButton();

    expect(await findHeading('Banyan Design Studio')).toBeOnTheScreen();
  });

  test('the back button leaves the screen under the offline banner open', async () => {
    await openLeadForm();
    setAirplaneMode(true);

    pressBackButton();
    setAirplaneMode(false);

    expect(await findHeading('New lead')).toBeOnTheScreen();
  });

  test('a back swipe shows the discard confirmation and keeps unsaved input', async () => {
    await openLeadForm();
    await fillFields({ Name: 'Ravi Iyer' });
    await screen.findByDisplayValue('Ravi Iyer');

    await swipeBack();
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Ravi Iyer')).toBeOnTheScreen();
  });

  test('dragging down a sheet with unsaved input shows the discard confirmation', async () => {
    await openActivitySheet();
    await fillFields({ Notes: 'Measured the lobby.' });
    await screen.findByDisplayValue('Measured the lobby.');

    dragSheet(200);

    expect(await findHeading('Discard changes?')).toBeOnTheScreen();
  });
});

test('the image viewer opens on the first of a product’s images', async () => {
  await renderApp();
  await seedDocuments('Product', [buildProduct({ imageUrls: ['products/a.jpg', 'products/b.jpg'] })]);
  await pressButton(/^Statuario Gold/);

  await pressButton('View the whole tile');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

test('the chosen appearance applies to native dialogs', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp();
  await pressTab('More');

  await pressTab('Dark');

  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
});
