import { CommonActions, StackActions } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import {
  Button,
  ConfirmSheet,
  useAsyncAction,
  useOpenSheet,
  useShowToast,
} from '../../../components/ui/index.js';
import { UserError } from '../../../domain/common/UserError.js';
import { useServices } from '../../../hooks/useServices.js';
import {
  createDeferred,
  pressButton,
  renderScreen,
  screen,
  waitFor,
} from '../../helpers/components/index.js';

const openDialog = jest.fn();
const device = {
  files: { openFile: openDialog, shareFile: openDialog, saveFile: openDialog },
  pickers: { pickPhotos: openDialog, pickFiles: openDialog },
};

/** Starts a request on a screen. finishRequest() resolves it and waits for continueAction, which follows it. */
async function startRequest(continueAction) {
  const request = createDeferred();

  function RequestScreen({ navigation }) {
    const context = {
      navigation,
      openSheet: useOpenSheet(),
      showToast: useShowToast(),
      ...useServices().device,
    };
    const action = useAsyncAction(() => request.promise.then(() => continueAction(context)));
    return <Button label="Start" onPress={action.run} />;
  }

  const { navigationRef } = renderScreen(RequestScreen, { services: { device } });
  await pressButton('Start');
  return {
    dispatchAction: (action) => act(() => navigationRef.dispatch(action)),
    finishRequest: () => act(async () => request.resolve()),
    listRouteNames: () => navigationRef.getRootState().routes.map(({ name }) => name),
  };
}

describe.each([
  ['goBack', ({ navigation }) => navigation.goBack(), ['Previous']],
  ['push', ({ navigation }) => navigation.push('Previous'), ['Previous', 'Current', 'Previous']],
  ['navigate', ({ navigation }) => navigation.navigate('Previous'), ['Previous', 'Current', 'Previous']],
  ['replace', ({ navigation }) => navigation.replace('Previous'), ['Previous', 'Previous']],
  ['openSheet', ({ openSheet }) => openSheet(ConfirmSheet), ['Previous', 'Current', 'Sheet']],
])('%s', (actionName, continueAction, expectedRouteNames) => {
  test('applies while the screen is open', async () => {
    const { finishRequest, listRouteNames } = await startRequest(continueAction);

    await finishRequest();

    expect(listRouteNames()).toEqual(expectedRouteNames);
  });

  test('has no effect after the screen has closed and another instance has opened', async () => {
    const { dispatchAction, finishRequest, listRouteNames } = await startRequest(continueAction);
    dispatchAction(CommonActions.goBack());
    dispatchAction(StackActions.push('Current'));

    await finishRequest();

    expect(listRouteNames()).toEqual(['Previous', 'Current']);
  });
});

test('a repeated push adds one screen', async () => {
  const { finishRequest, listRouteNames } = await startRequest(({ navigation }) => {
    navigation.push('Previous');
    navigation.push('Previous');
  });

  await finishRequest();

  expect(listRouteNames()).toEqual(['Previous', 'Current', 'Previous']);
});

test('goBack from a covered screen removes that screen instead of the top one', async () => {
  const { dispatchAction, finishRequest, listRouteNames } = await startRequest(({ navigation }) =>
    navigation.goBack(),
  );
  dispatchAction(StackActions.push('Previous'));

  await finishRequest();

  expect(listRouteNames()).toEqual(['Previous', 'Previous']);
});

describe.each([
  ['files', 'openFile'],
  ['files', 'shareFile'],
  ['files', 'saveFile'],
  ['pickers', 'pickPhotos'],
  ['pickers', 'pickFiles'],
])('%s.%s', (adapterName, functionName) => {
  const callAdapter = (context) => context[adapterName][functionName]('argument');

  test('opens its dialog while the screen is open', async () => {
    const { finishRequest } = await startRequest(callAdapter);

    await finishRequest();

    expect(openDialog).toHaveBeenCalledWith('argument');
  });

  test('opens no dialog after the screen has closed', async () => {
    const { dispatchAction, finishRequest } = await startRequest(callAdapter);
    dispatchAction(CommonActions.goBack());

    await finishRequest();

    expect(openDialog).not.toHaveBeenCalled();
  });
});

test('a failure after the screen has closed shows as a toast', async () => {
  const error = new UserError('Quote/quote-1 was not saved', 'This wasn’t saved.');
  const { dispatchAction, finishRequest } = await startRequest(() => Promise.reject(error));
  dispatchAction(CommonActions.goBack());

  await finishRequest();

  expect(await screen.findByRole('alert')).toHaveTextContent('This wasn’t saved.');
});

test('a toast keeps its message and loses its action when its screen closes', async () => {
  const toast = { message: 'Added', action: { label: 'View', onPress: jest.fn() } };
  const { dispatchAction, finishRequest } = await startRequest(({ showToast }) => showToast(toast));
  await finishRequest();
  await screen.findByRole('button', { name: 'View' });

  dispatchAction(CommonActions.goBack());

  await waitFor(() => expect(screen.queryByRole('button', { name: 'View' })).not.toBeOnTheScreen());
  expect(screen.getByText('Added')).toBeOnTheScreen();
});
