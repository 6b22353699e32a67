import '../phone/failOnConsoleOutput.js';
import '../reportedErrors.js';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { hideKeyboard } from '../phone/keyboard.js';

setUpTests();
// The timeout covers the first render, which loads React Native's lazy modules.
configure({ asyncUtilTimeout: 10_000 });
// React captures a stack trace for each element that it creates, and Jest's limit is 100 frames.
Error.stackTraceLimit = 3;
// The preset's mock function would record each of React's calls.
performance.now = Date.now;

beforeEach(() => {
  // RTK Query and the navigator update components from timers, which cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  hideKeyboard();
});
