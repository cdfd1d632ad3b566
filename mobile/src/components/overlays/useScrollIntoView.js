import { useCallback, useEffect, useMemo, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { SPACING } from '../../theme/index.js';

/** The margins include an input's label and error, and an error's field. */
const INPUT_MARGINS = { top: SPACING.xxl, bottom: SPACING.xxl };
const ERROR_MARGINS = { top: 120, bottom: SPACING.lg };

/**
 * Scrolls the focused input into view when the keyboard shrinks the scroll view, which no platform does by itself.
 * Returns the scroll view's props, the ref of its content, and the value of FieldErrorContext.
 */
export function useScrollIntoView(isEnabled) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToTopmostView = useCallback(async (views, margins) => {
    const measureView = (view) =>
      new Promise((resolve) =>
        view.measureLayout(contentRef.current, (_x, y, _width, height) => resolve({ y, height })),
      );
    const [frame] = (await Promise.all(views.map(measureView))).sort((left, right) => left.y - right.y);
    if (!frame) return;
    const { offset, height } = viewportRef.current;
    const minOffset = frame.y + frame.height + margins.bottom - height;
    const newOffset = Math.max(0, minOffset, Math.min(offset, frame.y - margins.top));
    if (newOffset !== offset) scrollViewRef.current?.scrollTo({ y: newOffset, animated: false });
  }, []);

  const scrollToFocusedInput = useCallback(() => {
    const input = TextInput.State.currentlyFocusedInput();
    if (isEnabled && input) scrollToTopmostView([input], INPUT_MARGINS);
  }, [isEnabled, scrollToTopmostView]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  const fieldErrors = useMemo(() => {
    const errorViews = new Set();
    return {
      registerErrorView(view) {
        errorViews.add(view);
        return () => errorViews.delete(view);
      },
      scrollToFirstError: () => scrollToTopmostView([...errorViews], ERROR_MARGINS),
    };
  }, [scrollToTopmostView]);

  const scrollViewProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      const hasShrunk = nativeEvent.layout.height < viewportRef.current.height;
      viewportRef.current.height = nativeEvent.layout.height;
      if (hasShrunk) scrollToFocusedInput();
    },
  };
  return { contentRef, scrollViewProps, fieldErrors };
}
