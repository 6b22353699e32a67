// Presses and typing wait until their element is visible to a screen reader.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import { TEST_PASSWORD } from '../../../dev/seed/testLogins.js';
import { findEnabledControl, findTextInput } from './findControl.js';

export async function pressElement(role, name) {
  fireEvent.press(await findEnabledControl(role, name));
}

export const pressButton = (name) => pressElement('button', name);

export const pressTab = (name) => pressElement('tab', name);

export async function pressMenuAction(label) {
  await pressButton('More actions');
  await pressButton(label);
}

/** Opens the option field with label and chooses optionName. */
export async function chooseOption(label, optionName) {
  await pressButton(new RegExp(`^${label}: `));
  await pressElement('radio', optionName);
}

/** Replaces the text of each field, in order. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await findTextInput(label), text);
  }
}

export function waitForTextRemoval(text) {
  return waitFor(() => {
    if (screen.queryAllByText(text).length > 0) throw new Error(`Text ${text} is still on the screen`);
  });
}

/** Calls each AppState change listener whose subscription has not been removed. */
export function emitAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  calls
    .filter(([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0)
    .forEach(([, listener]) => listener(appState));
}

export async function submitCredentials({ email = 'user-1@example.com', password = TEST_PASSWORD } = {}) {
  await fillFields({ Email: email, Password: password });
  await pressButton('Sign in');
}

export async function signOut() {
  await pressTab('More');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

/** Waits for the share sheet. Returns { fileName, mimeType, bytes } of the last shared file. */
export async function findSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  shareAsync.mockClear();
  const file = new File(uri);
  return { fileName: file.name, mimeType, bytes: await file.bytes() };
}
