export { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
export * from '../builders.js';
export { pickDate } from '../phone/datePicker.js';
export {
  chooseOption,
  fillFields,
  pressButton,
  pressElement,
  pressMenuAction,
  pressTab,
  waitForTextRemoval,
} from '../phone/interactions.js';
export { hideKeyboard, showKeyboard } from '../phone/keyboard.js';
export { takeReportedErrors } from '../reportedErrors.js';
export { createDeferred } from './deferred.js';
export * from './render.js';
