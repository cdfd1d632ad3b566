import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { useScrollToFocusedInput } from './useScrollToFocusedInput.js';

test.each([
  { position: 'above', windowY: 300, expectedCalls: [] },
  { position: 'under', windowY: 600, expectedCalls: [[{ y: 372, animated: false }]] },
])('scrolls only when needed for an input $position the keyboard', ({ windowY, expectedCalls }) => {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureInWindow: (onMeasure) => onMeasure(0, windowY, 300, 48),
    measureLayout: (_ancestor, onMeasure) => onMeasure(0, 700, 300, 48),
  });
  const scrollTo = jest.fn();
  const { scrollViewRef, handleLayout } = renderHook(() => useScrollToFocusedInput(true)).result.current;
  scrollViewRef.current = { scrollTo };
  handleLayout({ nativeEvent: { layout: { height: 400 } } });

  const [, listener] = addListener.mock.lastCall;
  listener({ endCoordinates: { screenY: 480 } });
  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});
