import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useBackButton } from '../../src/hooks/useBackButton';

function renderOnAndroid() {
  const onPress = jest.fn();
  const remove = jest.fn();
  const addEventListener = jest.fn().mockReturnValue({ remove });
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation(addEventListener);
  const { unmount } = renderHook(() => useBackButton(onPress));
  const [, handleBackPress] = addEventListener.mock.lastCall;
  return { handleBackPress, onPress, remove, unmount };
}

it("takes Android's back button from the navigator", () => {
  const { handleBackPress, onPress } = renderOnAndroid();

  const isHandled = handleBackPress();

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});

it('releases the back button on unmount', () => {
  const { remove, unmount } = renderOnAndroid();

  unmount();

  expect(remove).toHaveBeenCalledTimes(1);
});
