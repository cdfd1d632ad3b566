import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { SPACING } from '../../theme/index.js';

/**
 * The keyboard shrinks a tall sheet without scrolling it, which can hide the focused input. This scrolls it back into
 * view. Returns the scroll view's ref and onLayout handler, and the ref of its content.
 */
export function useScrollToFocusedInput(isEnabled) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => {
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureInWindow((_windowX, windowY, _width, height) => {
        if (windowY + height <= endCoordinates.screenY) return;
        input.measureLayout(contentRef.current, (_contentX, contentY) => {
          const offset = contentY + height + SPACING.xl - viewportHeightRef.current;
          scrollViewRef.current.scrollTo({ y: Math.max(0, offset), animated: false });
        });
      });
    });
    return () => subscription.remove();
  }, [isEnabled]);

  function handleLayout({ nativeEvent }) {
    viewportHeightRef.current = nativeEvent.layout.height;
  }

  return { scrollViewRef, contentRef, handleLayout };
}
