import { useImperativeHandle, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useScrollToElement } from '../Screen.js';

/**
 * Returns the ref for a field that is not a text input. The form focuses its first invalid field
 * through `fieldRef`, which on a phone does not scroll a plain view into sight.
 */
export function useRevealingRef(fieldRef) {
  const elementRef = useRef(null);
  const scrollToElement = useScrollToElement();
  useImperativeHandle(fieldRef, () => ({
    focus() {
      if (!elementRef.current) return;
      Keyboard.dismiss();
      elementRef.current.focus();
      scrollToElement(elementRef.current);
    },
  }));
  return elementRef;
}
