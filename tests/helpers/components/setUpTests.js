import '../phone/failOnConsoleOutput.js';
import '../reportedErrors.js';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { hideKeyboard } from '../phone/keyboard.js';

setUpTests();
// The timeout covers the first render, which loads React Native's lazy modules.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  // RTK Query and the navigator update components from timers, which cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  hideKeyboard();
});
