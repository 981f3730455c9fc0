import { NativeModules } from 'react-native';
import { getApiBaseUrl } from '../../src/config/apiBaseUrl';

it.each([
  ['an Android emulator', '10.0.2.2'],
  ['an Android phone', 'localhost'],
  ['an iPhone', '192.168.1.20'],
])("uses port 8000 of Metro's host in a debug build on %s", (_device, host) => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({
    scriptURL: `http://${host}:8081/index.bundle?dev=true`,
  });

  expect(getApiBaseUrl()).toBe(`http://${host}:8000`);
});
