import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// @react-navigation/stack reads this deprecated export when it is imported.
const LIBRARY_WARNING = 'InteractionManager has been deprecated';

const consoleMessages: string[] = [];

function recordConsoleMessage(...parts: unknown[]): void {
  const message = format(...parts);
  if (!message.startsWith(LIBRARY_WARNING)) {
    consoleMessages.push(message);
  }
}

/** Also replaces the spy of an earlier test that expected a message. */
function installConsoleRecorder(): void {
  console.warn = recordConsoleMessage;
  console.error = recordConsoleMessage;
}

function assertNoConsoleMessages(): void {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n\n')}`);
  }
}

installConsoleRecorder();
beforeEach(installConsoleRecorder);
afterEach(assertNoConsoleMessages);
afterAll(assertNoConsoleMessages);
