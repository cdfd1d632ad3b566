import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useHardwareBack } from './useHardwareBack.js';

test('subscribes once across renders and calls the latest onBack', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const [initialOnBack, latestOnBack] = [jest.fn(), jest.fn()];
  const { rerender } = renderHook((onBack) => useHardwareBack(true, onBack), { initialProps: initialOnBack });
  rerender(latestOnBack);

  expect(addEventListener).toHaveBeenCalledTimes(1);
  const [[, listener]] = addEventListener.mock.calls;
  expect(listener()).toBe(true);
  expect(initialOnBack).not.toHaveBeenCalled();
  expect(latestOnBack).toHaveBeenCalledTimes(1);
});
