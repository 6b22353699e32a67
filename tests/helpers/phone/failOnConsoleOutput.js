import { format } from 'node:util';

// @react-navigation/stack causes this warning when it is imported.
const IGNORED_MESSAGE_PATTERN = /^InteractionManager has been deprecated/;

const consoleMessages = [];

for (const methodName of ['error', 'warn']) {
  jest.spyOn(console, methodName).mockImplementation((...args) => consoleMessages.push(format(...args)));
}

afterEach(() => {
  const messages = consoleMessages.splice(0).filter((message) => !IGNORED_MESSAGE_PATTERN.test(message));
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
