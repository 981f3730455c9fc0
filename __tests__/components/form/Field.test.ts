import { DeviceEventEmitter, ScrollView, TextInput, View } from 'react-native';
import { spacing } from '../../../src/theme/dimensions';
import { renderApplicationForm } from '../../support/forms';
import { runAndFlush } from '../../support/renderApp';

const FIELD_TOP = 600;

async function showKeyboard({ isInputFocused }: { isInputFocused: boolean }) {
  jest.mocked(TextInput.prototype.isFocused).mockReturnValue(isInputFocused);
  await runAndFlush(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 },
    }),
  );
}

beforeEach(async () => {
  await renderApplicationForm();
  jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_ancestor, onSuccess) =>
      onSuccess(0, FIELD_TOP, 350, 80),
    );
});

it('scrolls to the focused field when the keyboard opens', async () => {
  await showKeyboard({ isInputFocused: true });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: FIELD_TOP - spacing.lg,
  });
});

it('does not scroll when the keyboard opens for an input outside the form', async () => {
  await showKeyboard({ isInputFocused: false });

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
