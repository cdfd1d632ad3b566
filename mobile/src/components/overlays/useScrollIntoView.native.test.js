import { act, renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useScrollIntoView } from './useScrollIntoView.js';

function createView(y) {
  return { measureLayout: (_ancestor, onMeasure) => onMeasure(0, y, 300, 48) };
}

function renderScrollView({ offset }) {
  const scrollTo = jest.fn();
  const { scrollViewProps, fieldErrors } = renderHook(() => useScrollIntoView(true)).result.current;
  const setHeight = (height) => scrollViewProps.onLayout({ nativeEvent: { layout: { height } } });
  scrollViewProps.ref.current = { scrollTo };
  scrollViewProps.onScroll({ nativeEvent: { contentOffset: { y: offset } } });
  setHeight(700);
  return { setHeight, fieldErrors, getOffsets: () => scrollTo.mock.calls.map(([{ y }]) => y) };
}

test.each([
  { inputY: 100, expectedOffsets: [] },
  { inputY: 600, expectedOffsets: [280] },
])('scrolls to $expectedOffsets for an input at $inputY when the viewport shrinks', async (testCase) => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(createView(testCase.inputY));
  const { setHeight, getOffsets } = renderScrollView({ offset: 0 });
  await act(async () => setHeight(400));
  expect(getOffsets()).toEqual(testCase.expectedOffsets);
});

test('scrolls to the topmost error that is still registered', async () => {
  const { fieldErrors, getOffsets } = renderScrollView({ offset: 900 });
  const [unregisterView] = [150, 800, 500].map((y) => fieldErrors.registerErrorView(createView(y)));
  unregisterView();
  await fieldErrors.scrollToFirstError();
  expect(getOffsets()).toEqual([380]);
});
